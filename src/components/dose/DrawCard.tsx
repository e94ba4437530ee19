import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import {
  calculateComponentShares,
  calculateConcentration,
  calculateDeduction,
  calculateDraw,
  getDrawNotice,
  isRoundingSignificant,
  type Dose,
} from '@/domain/dose';
import type { VialContents } from '@/domain/records/vial';
import { sumBalance } from '@/domain/vial';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import { selectSettings } from '@/store/settings';
import { joinCaption, type Formatter } from '@/strings/createFormatter';
import { describeConcentration, describeDose } from '@/strings/doseDescriptions';
import { describeDrawNotice } from '@/strings/drawNotices';
import { SPACING } from '@/theme/tokens';

import { Figure, FigureRow } from './Figure';
import { isMarkedInMl, SyringeDiagram } from './SyringeDiagram';

interface DrawCardProps {
  contents: VialContents;
  dose: Dose;
  wasteMl?: number;
  /** Before this dose. Adds what the dose leaves. */
  remainingAmount?: number;
}

function describeCalculation({ contents, dose }: DrawCardProps, formatter: Formatter): string {
  const concentration = calculateConcentration(contents, dose.basis);
  const doseText = describeDose(dose, formatter);
  return concentration
    ? `${doseText} ÷ ${describeConcentration(concentration, formatter)}`
    : doseText;
}

function describeBalance(props: DrawCardProps, formatter: Formatter): string | undefined {
  const { contents, dose, wasteMl, remainingAmount } = props;
  const deduction = calculateDeduction(contents, dose, wasteMl);
  if (remainingAmount === undefined || deduction === undefined) return undefined;
  const balance = sumBalance([remainingAmount, -deduction], contents.amount);
  const { amountUnit } = contents;
  return balance < 0
    ? `only ${formatter.formatDose(remainingAmount, amountUnit)} left`
    : `leaves ${formatter.formatDose(balance, amountUnit)}`;
}

/** The dose, its volume and its syringe units, together. Renders nothing when there is no draw. */
export function DrawCard(props: DrawCardProps) {
  const { contents, dose } = props;
  const formatter = useFormatter();
  const capacityMl = useRecords((tables) => selectSettings(tables).syringeCapacityMl);
  const draw = calculateDraw(contents, dose);
  if (!draw) return null;

  const notice = getDrawNotice(draw, capacityMl);
  const shares = calculateComponentShares(contents, dose);
  const capacity = formatter.formatDose(capacityMl, 'mL');
  const exactVolume = formatter.formatVolume(draw.exactVolumeMl);

  return (
    <Card>
      <FigureRow>
        <Figure
          label="Draw"
          value={formatter.formatNumber(draw.syringeUnits)}
          unit={draw.syringeUnits === 1 ? 'syringe unit' : 'syringe units'}
        />
        <Figure
          label="Volume"
          align="right"
          value={formatter.formatNumber(draw.volumeMl, 2)}
          unit="mL"
          note={isRoundingSignificant(draw) ? `Exact: ${exactVolume}` : undefined}
        />
      </FigureRow>
      <SyringeDiagram syringeUnits={draw.syringeUnits} capacityMl={capacityMl} />
      <Text variant="caption">
        {joinCaption(
          isMarkedInMl(capacityMl) ? `${capacity} syringe, marked in mL` : 'U-100 syringe',
          describeCalculation(props, formatter),
          describeBalance(props, formatter),
        )}
      </Text>
      {shares.length > 0 && <Divider />}
      {shares.map(({ substance, amount, unit }) => (
        <View key={substance} accessible style={styles.share}>
          <Text variant="bodyMedium" style={styles.substance}>
            {substance}
          </Text>
          <Text variant="rowTitle" tabular>
            {formatter.formatDose(amount, unit)}
          </Text>
        </View>
      ))}
      {notice && (
        <Banner tone="warning" message={describeDrawNotice(notice, capacityMl, formatter)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  share: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  substance: { flex: 1 },
});
