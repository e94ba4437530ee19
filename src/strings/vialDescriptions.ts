import { calculateConcentration } from '@/domain/dose';
import type { Vial } from '@/domain/records/vial';
import {
  getVialContents,
  type VialQuantities,
  type VialState,
  type VialStatus,
} from '@/domain/vial';

import type { Formatter } from './createFormatter';
import { describeConcentration } from './doseDescriptions';

export const VIAL_STATUS_LABELS: Record<VialStatus, string> = {
  sealed: 'Sealed',
  active: 'In use',
  empty: 'Empty',
  discarded: 'Discarded',
};

/** The concentration (`2.5 mg/mL`), or the amount (`5 mg`) of a vial that has none. */
export function describeVialStrength(vial: VialQuantities, formatter: Formatter): string {
  const concentration = calculateConcentration(getVialContents(vial));
  if (!concentration) return formatter.formatDose(vial.amount, vial.amountUnit);
  const text = describeConcentration(concentration, formatter);
  return vial.components ? `${text} in total` : text;
}

/** `1 of 5 mg left`. */
export function describeVialSupply(vial: Vial, state: VialState, formatter: Formatter): string {
  const fullAmount = formatter.formatDose(vial.amount, vial.amountUnit);
  return `${formatter.formatNumber(state.remainingAmount)} of ${fullAmount} left`;
}
