import type { DrawNotice } from '@/domain/dose';

import type { Formatter } from './createFormatter';

export function describeDrawNotice(
  notice: DrawNotice,
  syringeCapacityMl: number,
  formatter: Formatter,
): string {
  const problem =
    notice === 'below_one_unit'
      ? 'This draw is below 1 syringe unit, too small to read on a syringe.'
      : `This draw is more than your ${formatter.formatDose(syringeCapacityMl, 'mL')} syringe holds.`;
  return `${problem} Check the dose and its unit.`;
}
