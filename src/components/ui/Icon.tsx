import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

const VIAL_PATH =
  'M9 2.75h6v3H9zM10 5.75v1.5L7.6 9.4a2 2 0 0 0-.6 1.45v8.4a2 2 0 0 0 2 2h6a2 2 0 0 0 2-2v-8.4a2 2 0 0 0-.6-1.45L14 7.25v-1.5zM7 13.5h10';

/** Glyphs that Ionicons lacks, on a 24-point canvas at its stroke weight. */
const CUSTOM_GLYPHS = {
  syringe: {
    path: 'M17.5 2.5l4 4M19.5 4.5L16 8M12.5 4.5l7 7M14 6l-8 8v4h4l8-8M6 18l-3.5 3.5M11 9l1.75 1.75M8.5 11.5l1.75 1.75',
    isFilled: false,
  },
  vial: { path: VIAL_PATH, isFilled: false },
  'vial-filled': { path: VIAL_PATH, isFilled: true },
};

type CustomIconName = keyof typeof CUSTOM_GLYPHS;
export type IconName = CustomIconName | ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function isCustomIcon(name: IconName): name is CustomIconName {
  return name in CUSTOM_GLYPHS;
}

/** Decorative: the control that contains it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const tint = useTheme().colors[color];
  if (!isCustomIcon(name)) return <Ionicons aria-hidden name={name} size={size} color={tint} />;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={CUSTOM_GLYPHS[name].path}
          fill={CUSTOM_GLYPHS[name].isFilled ? tint : 'none'}
          stroke={tint}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
