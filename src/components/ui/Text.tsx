import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { bindUnitsToNumbers } from '@/strings/bindUnitsToNumbers';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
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
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale();
  const defaultColor = variant === 'caption' || variant === 'overline' ? 'secondaryText' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_VARIANT_SCALES[variant] ?? maxFontScale)}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? bindUnitsToNumbers(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
