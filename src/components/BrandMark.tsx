import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import { BRAND_MARK_DOTS, BRAND_MARK_SIZE } from './brandMarkDots';

/** The mark is narrower than its square canvas, which is cropped so that it aligns with text. */
const CROP = { x: 15, width: 72 };

export function BrandMark({ height }: { height: number }) {
  const { scheme, colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={(height * CROP.width) / BRAND_MARK_SIZE}
        height={height}
        viewBox={`${CROP.x} 0 ${CROP.width} ${BRAND_MARK_SIZE}`}
        fill={scheme === 'dark' ? colors.onAccentContainer : colors.accent}
      >
        {BRAND_MARK_DOTS.map(({ x, y, radius }) => (
          <Circle key={`${x} ${y}`} cx={x} cy={y} r={radius} />
        ))}
      </Svg>
    </View>
  );
}
