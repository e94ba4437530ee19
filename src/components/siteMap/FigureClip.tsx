import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { DIAGRAMS } from '@/domain/map/diagrams';
import type { SiteView } from '@/domain/records/sitePoint';

/** Clips SVG shading to the figure's outline. */
export function FigureClip({ view, children }: { view: SiteView; children: ReactNode }) {
  const id = useId();
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={DIAGRAMS[view].silhouette} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>{children}</G>
    </>
  );
}
