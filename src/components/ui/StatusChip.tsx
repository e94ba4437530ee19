import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Text } from './Text';

export function StatusChip({ label, tone = 'accent' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[TONES[tone].background] }]}>
      <Text variant="badge" color={TONES[tone].foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 10, paddingVertical: SPACING.xs + 1, borderRadius: RADIUS.pill },
});
