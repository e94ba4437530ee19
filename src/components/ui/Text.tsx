import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { bindUnitsToNumbers } from '@/strings/bindUnitsToNumbers';
import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MAX_VARIANT_SCALES, TYPOGRAPHY, type TextVariant } from '@/theme/typography';

import { useMaxFontScale } from './FixedBar';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `secondaryText` for captions and overlines, and to `text` otherwise. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width. Set it on doses and measurements. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align,
  tabular,
  style,
  children,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  const maxFontScale = useMaxFontScale();
  const defaultColor = variant === 'caption' || variant === 'overline' ? 'secondaryText' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_VARIANT_SCALES[variant] ?? maxFontScale)}
      style={[
        styles[variant],
        colorStyles[color ?? defaultColor],
        align && styles[align],
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? bindUnitsToNumbers(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});

const useColorStyles = createThemedStyles(({ colors }) => {
  const entries = Object.entries(colors).map(([name, color]) => [name, { color }]);
  return Object.fromEntries(entries) as Record<ColorName, { color: string }>;
});
