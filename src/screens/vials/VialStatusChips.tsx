import { StyleSheet, View } from 'react-native';

import { StatusChip } from '@/components/ui/StatusChip';
import { isVialAvailable } from '@/domain/vial';
import { VIAL_STATUS_LABELS } from '@/strings/vialDescriptions';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

import type { InventoryEntry } from './inventory';

export function listVialStatuses({ state, runway }: InventoryEntry) {
  const statuses: { label: string; tone: Tone }[] = [];
  if (!isVialAvailable(state)) {
    statuses.push({ label: VIAL_STATUS_LABELS[state.status], tone: 'neutral' });
  } else if (state.isExpired) {
    statuses.push({ label: 'Expired', tone: 'error' });
  }
  if (runway?.needsReorder) statuses.push({ label: 'Reorder', tone: 'warning' });
  return statuses;
}

export function VialStatusChips(entry: InventoryEntry) {
  const statuses = listVialStatuses(entry);
  if (statuses.length === 0) return null;
  return (
    <View style={styles.chips}>
      {statuses.map((status) => (
        <StatusChip key={status.label} {...status} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { alignItems: 'flex-end', gap: SPACING.xs } });
