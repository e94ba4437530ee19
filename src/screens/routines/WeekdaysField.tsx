import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { playHaptic } from '@/components/ui/haptics';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useScaledWidth } from '@/components/ui/useTextSize';
import { hasWeekday, toWeekdayMask, WEEKDAYS } from '@/domain/schedule/weekdays';
import { useFormatter } from '@/hooks/useFormatter';
import { WEEKDAY_LABELS } from '@/strings/labels';
import { sortWeekdays } from '@/strings/scheduleDescriptions';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import type { StepFormControl } from './stepFormValues';

/** Seven touch targets and the screen's margins. In a narrower window the days wrap. */
const MIN_WIDTH_FOR_ONE_ROW = 360;

export function WeekdaysField({ control }: { control: StepFormControl }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const fitsOneRow = useScaledWidth() >= MIN_WIDTH_FOR_ONE_ROW;
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const { ref, value: mask, onChange } = field;

  return (
    <Field ref={ref} label="Days" error={fieldState.error?.message}>
      <View style={fitsOneRow ? styles.row : styles.wrappingRows}>
        {sortWeekdays(WEEKDAYS, formatter).map((weekday) => {
          const isChosen = hasWeekday(mask, weekday);
          return (
            <PressableScale
              key={weekday}
              role="checkbox"
              aria-label={WEEKDAY_LABELS[weekday]}
              aria-checked={isChosen}
              onPress={() => {
                playHaptic('selection');
                onChange(mask ^ toWeekdayMask([weekday]));
              }}
              style={[styles.day, isChosen && styles.chosenDay]}
            >
              <Text variant="label" color={isChosen ? 'onAccent' : 'text'}>
                {WEEKDAY_LABELS[weekday]?.slice(0, 2)}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  wrappingRows: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
  day: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  chosenDay: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
