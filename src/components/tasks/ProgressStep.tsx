import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { DARK_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/tokens';

import { LeaveGuard } from './LeaveGuard';

interface ProgressStepProps {
  screenTitle: string;
  title: string;
  message: string;
  percent: number;
  /** Absent once the task can no longer be cancelled. */
  onCancel?: () => void;
}

export function ProgressStep({
  screenTitle,
  title,
  message,
  percent,
  onCancel,
}: ProgressStepProps) {
  return (
    <Screen
      title={screenTitle}
      leading="none"
      footer={
        <Button
          label="Cancel"
          variant="secondary"
          disabled={!onCancel}
          onPress={() => onCancel?.()}
        />
      }
    >
      <HighlightCard style={styles.card}>
        <Text variant="overline" color="onAccentContainer">
          Keep Stipple open
        </Text>
        <View style={styles.heading}>
          <Text variant="cardTitle" aria-live="polite" style={styles.title}>
            {title}
          </Text>
          <Text aria-hidden variant="figure">{`${percent}%`}</Text>
        </View>
        <View style={styles.track}>
          <ProgressBar label={title} fraction={percent / 100} />
        </View>
        <Text variant="caption">{message}</Text>
      </HighlightCard>
      {onCancel && (
        <LeaveGuard title="Stop and leave?" message="You can start again at any time." />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  title: { flex: 1 },
  track: { padding: 2, borderRadius: RADIUS.pill, backgroundColor: DARK_COLORS.background },
});
