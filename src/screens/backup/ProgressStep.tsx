import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/tokens';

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
      <Card>
        <View style={styles.heading}>
          <Text variant="sectionTitle" aria-live="polite" style={styles.title}>
            {title}
          </Text>
          <Text aria-hidden variant="figure">{`${percent}%`}</Text>
        </View>
        <ProgressBar label={title} fraction={percent / 100} />
        <Text variant="caption">{message}</Text>
      </Card>
      {onCancel && (
        <LeaveGuard title="Stop and leave?" message="You can start again at any time." />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  title: { flex: 1 },
});
