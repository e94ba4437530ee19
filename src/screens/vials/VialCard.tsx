import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/records/fields';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { joinCaption, joinLabel, type Formatter } from '@/strings/createFormatter';
import { describeVialStrength, describeVialSupply } from '@/strings/vialDescriptions';
import { SPACING } from '@/theme/tokens';

import type { InventoryEntry } from './inventory';
import { SupplyBar } from './SupplyBar';
import { VialHeading } from './VialHeading';
import { listVialStatuses, VialStatusChips } from './VialStatusChips';

/** The one fact that best tells this vial from others of the same product. */
function describeVialDetail(
  { vial, state }: InventoryEntry,
  formatter: Formatter,
  today: LocalDate,
): string | undefined {
  const useBy = state.useByDate && formatter.formatDate(state.useByDate, today);
  if (state.isExpired && state.status !== 'empty') return `expired ${useBy}`;
  if (vial.reconstitutedAt) return `mixed ${formatter.formatDate(vial.reconstitutedAt, today)}`;
  if (vial.batch) return `batch ${vial.batch}`;
  return useBy && `use by ${useBy}`;
}

function describeStatuses(entry: InventoryEntry): string[] {
  return listVialStatuses(entry).map(({ label }) => label);
}

export function VialCard({ spareCount, ...entry }: InventoryEntry & { spareCount: number }) {
  const { vial, state, runway } = entry;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const caption = joinCaption(
    describeVialStrength(vial, formatter),
    describeVialDetail(entry, formatter, today),
    spareCount > 0 && formatter.formatCount(spareCount, 'sealed spare'),
  );
  const supply = describeVialSupply(vial, state, formatter);
  const days = runway?.days === undefined ? undefined : formatter.formatCount(runway.days, 'day');
  const uncoveredDose = runway?.needsReorder ? runway.firstUncoveredDose : undefined;
  const shortfall =
    uncoveredDose &&
    `Not enough for the dose due ${formatter.formatRelativeDay(uncoveredDose.date, today)}`;

  return (
    <Card
      aria-label={joinLabel(
        vial.productName,
        caption,
        supply,
        days,
        ...describeStatuses(entry),
        shortfall,
      )}
      onPress={() => navigation.navigate('VialDetail', { vialId: vial.id })}
      style={styles.card}
    >
      <VialHeading entry={entry} title={vial.productName} caption={caption} />
      <SupplyBar {...entry} />
      <View style={styles.footer}>
        <View style={styles.row}>
          <Text variant="caption" tabular style={styles.fill}>
            {supply}
          </Text>
          <Text variant="label" tabular>
            {days ?? '—'}
          </Text>
        </View>
        {shortfall && (
          <Text variant="caption" color="onWarningContainer">
            {shortfall}
          </Text>
        )}
      </View>
    </Card>
  );
}

/** A sealed or finished vial. */
export function VialRow(entry: InventoryEntry) {
  const { vial } = entry;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const statuses = describeStatuses(entry);
  const caption = joinCaption(
    describeVialStrength(vial, formatter),
    describeVialDetail(entry, formatter, today),
  );
  return (
    <ListRow
      aria-label={[vial.productName, caption, ...statuses].join(', ')}
      icon="vial"
      title={vial.productName}
      caption={caption}
      trailing={statuses.length > 0 && <VialStatusChips {...entry} />}
      onPress={() => navigation.navigate('VialDetail', { vialId: vial.id })}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 18 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  footer: { gap: SPACING.xs, marginTop: -2 },
});
