import { ProgressBar } from '@/components/ui/ProgressBar';

import type { InventoryEntry } from './inventory';

function getTone({ state, runway }: InventoryEntry) {
  if (state.status === 'discarded') return 'neutral';
  if (state.isExpired) return 'error';
  return runway?.needsReorder ? 'warning' : 'accent';
}

export function SupplyBar(entry: InventoryEntry) {
  const fraction = entry.state.remainingAmount / entry.vial.amount;
  return <ProgressBar label="Remaining amount" fraction={fraction} tone={getTone(entry)} />;
}
