import { StyleSheet, View } from 'react-native';

import { Figure, FigureRow } from '@/components/dose/Figure';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { calculateDraw } from '@/domain/dose';
import type { LocalDate } from '@/domain/records/fields';
import type { Runway } from '@/domain/schedule/runway';
import { getVialContents, isVialAvailable } from '@/domain/vial';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { joinCaption, type Formatter } from '@/strings/createFormatter';
import { describeDose } from '@/strings/doseDescriptions';
import { VIAL_KIND_LABELS } from '@/strings/labels';
import { describeVialStrength, VIAL_STATUS_LABELS } from '@/strings/vialDescriptions';
import { SPACING } from '@/theme/tokens';

import type { InventoryEntry } from './inventory';
import { SupplyBar } from './SupplyBar';
import { VialHeading } from './VialHeading';

function describeCoverage(runway: Runway | undefined, formatter: Formatter, today: LocalDate) {
  if (!runway) return 'Runway needs an active routine that draws a dose from this vial.';
  if (!runway.firstUncoveredDose) return 'It covers every scheduled dose.';
  const { dose, date } = runway.firstUncoveredDose;
  return `Not enough for ${describeDose(dose, formatter)} due ${formatter.formatRelativeDay(date, today)} (${formatter.formatDate(date, today)}).`;
}

export function SupplyCard(entry: InventoryEntry) {
  const { vial, state, runway } = entry;
  const formatter = useFormatter();
  const today = useToday();
  const isAvailable = isVialAvailable(state);
  const remainingDraw = calculateDraw(getVialContents(vial), {
    amount: state.remainingAmount,
    unit: vial.amountUnit,
  });
  const days = runway?.days;

  return (
    <Card>
      <VialHeading
        entry={entry}
        title={describeVialStrength(vial, formatter)}
        caption={joinCaption(
          VIAL_KIND_LABELS[vial.kind],
          isAvailable && VIAL_STATUS_LABELS[state.status],
        )}
      />
      <FigureRow>
        <Figure
          label="Left"
          value={formatter.formatNumber(state.remainingAmount)}
          unit={vial.amountUnit}
        />
        <Figure
          label="Runway"
          align="right"
          value={days === undefined ? '—' : formatter.formatNumber(days)}
          unit={days === undefined ? undefined : days === 1 ? 'day' : 'days'}
        />
      </FigureRow>
      <SupplyBar {...entry} />
      <View style={styles.notes}>
        <Text variant="caption" tabular>
          {joinCaption(
            `Of ${formatter.formatDose(vial.amount, vial.amountUnit)}`,
            vial.kind !== 'volume' &&
              isAvailable &&
              remainingDraw &&
              `about ${formatter.formatVolume(remainingDraw.volumeMl)} in the vial`,
          )}
        </Text>
        {(isAvailable || runway) && (
          <Text
            variant="caption"
            color={runway?.needsReorder ? 'onWarningContainer' : 'secondaryText'}
          >
            {describeCoverage(runway, formatter, today)}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.xs },
});
