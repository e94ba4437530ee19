import { StyleSheet, View } from 'react-native';

import { getTreatmentIcon } from '@/components/TreatmentIcon';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/components/ui/useTextSize';
import { toLocalDate } from '@/domain/localDate';
import type { Routine } from '@/domain/records/routine';
import { useCalendarSync } from '@/hooks/useCalendarSync';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectUpcomingOccurrences } from '@/store/occurrenceSelectors';
import { selectStepTitle } from '@/store/stepSelectors';
import { describeDose } from '@/strings/doseDescriptions';
import { describeDoseSequence, describeSchedule } from '@/strings/scheduleDescriptions';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

const MAX_LISTED_STEP_COUNT = 6;

interface RoutineCardProps {
  routine: Routine;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function RoutineCard({ routine, onPress, onOpenMenu }: RoutineCardProps) {
  const tables = useTables();
  const formatter = useFormatter();
  const isTextLarge = useIsTextLarge();
  const now = useNow();
  const today = toLocalDate(now);
  const { name, startDate, steps } = routine;

  const rows = steps.map((step) => ({
    step,
    schedule: describeSchedule(step, { startDate, today, formatter }),
    next: selectUpcomingOccurrences(tables, { routine, step }, now, 1)[0],
  }));
  const nextDueAt = Math.min(...rows.map(({ next }) => next?.dueAt ?? Infinity));
  const hasOneSchedule = new Set(rows.map((row) => row.schedule)).size === 1;
  const unlistedCount = steps.length - MAX_LISTED_STEP_COUNT;

  return (
    <Card padded={false}>
      <PressableScale
        feedback="card"
        accessibilityHint="Edits the routine"
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.heading}>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="caption">
            {hasOneSchedule ? rows[0]?.schedule : formatter.formatCount(steps.length, 'step')}
          </Text>
        </View>

        {rows.slice(0, MAX_LISTED_STEP_COUNT).map(({ step, schedule, next }) => {
          const type = tables.treatmentTypes.getById(step.treatmentTypeId);
          const dose = next?.dose
            ? describeDose(next.dose, formatter)
            : describeDoseSequence(step, formatter);
          return (
            <View key={step.id} style={styles.step}>
              <Icon
                name={getTreatmentIcon(type)}
                size={18}
                color={routine.active ? 'onAccentContainer' : 'secondaryText'}
              />
              <View style={styles.fill}>
                <Text variant="rowTitle">{selectStepTitle(tables, step)}</Text>
                {!hasOneSchedule && <Text variant="caption">{schedule}</Text>}
                {isTextLarge && dose !== '' && <Text variant="bodyMedium">{dose}</Text>}
              </View>
              {!isTextLarge && dose !== '' && (
                <Text variant="rowTitle" align="right" tabular style={styles.dose}>
                  {dose}
                </Text>
              )}
            </View>
          );
        })}
        {unlistedCount > 0 && (
          <Text variant="caption">And {formatter.formatCount(unlistedCount, 'more step')}</Text>
        )}

        <Divider />
        <View style={styles.footer}>
          <View style={styles.status}>
            {!routine.active ? (
              <StatusChip label="Paused" tone="warning" />
            ) : nextDueAt === Infinity ? (
              <StatusChip label="Ended" tone="neutral" />
            ) : (
              <Text variant="label" color="onAccentContainer" tabular>
                {nextDueAt <= now ? 'Due' : 'Next'}: {formatter.formatDateTime(nextDueAt, today)}
              </Text>
            )}
          </View>
          {routine.active && <SyncIcons routine={routine} />}
        </View>
      </PressableScale>

      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${name}`}
          variant="plain"
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

function SyncIcons({ routine: { remindersOn, calendarSyncOn } }: { routine: Routine }) {
  const isSynced = useCalendarSync().isEnabled && calendarSyncOn;
  const label = `Reminders ${remindersOn ? 'on' : 'off'}${isSynced ? ', in your calendar' : ''}`;
  return (
    <View role="img" aria-label={label} style={styles.footer}>
      <Icon
        name={remindersOn ? 'notifications-outline' : 'notifications-off-outline'}
        size={18}
        color="secondaryText"
      />
      {isSynced && <Icon name="calendar-outline" size={18} color="secondaryText" />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.xl, paddingBottom: SPACING.lg, gap: SPACING.md },
  heading: { paddingRight: MIN_TOUCH_SIZE - SPACING.sm, gap: 2, marginBottom: SPACING.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  dose: { maxWidth: '45%' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  status: { flex: 1, alignItems: 'flex-start' },
  menuButton: { position: 'absolute', top: SPACING.md, right: SPACING.sm },
});
