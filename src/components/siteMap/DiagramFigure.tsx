import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { DIAGRAMS, type DiagramColor } from '@/domain/map/diagrams';
import type { SiteView } from '@/domain/records/sitePoint';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

const THEME_COLORS: Record<DiagramColor, ColorName> = {
  skin: 'diagramFill',
  shade: 'diagramShade',
  outline: 'diagramLine',
  detail: 'diagramDetail',
};

interface DiagramFigureProps {
  view: SiteView;
  /** In canvas units. */
  strokeWidth?: number;
  /** Leaves out the fine lines, which blur at thumbnail size. */
  hidesDetail?: boolean;
}

/** The face or body drawing, for use inside an `Svg`. */
export const DiagramFigure = memo(function DiagramFigure({
  view,
  strokeWidth = DIAGRAMS[view].strokeWidth,
  hidesDetail,
}: DiagramFigureProps) {
  const { colors } = useTheme();
  const getColor = (color?: DiagramColor) => (color ? colors[THEME_COLORS[color]] : 'none');
  const paths = DIAGRAMS[view].paths.filter((path) => !hidesDetail || path.stroke !== 'detail');
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {paths.map(({ d, fill, stroke, strokeScale = 1 }, index) => (
        <Path
          key={index}
          d={d}
          fill={getColor(fill)}
          stroke={getColor(stroke)}
          strokeWidth={strokeWidth * strokeScale}
        />
      ))}
    </G>
  );
});
