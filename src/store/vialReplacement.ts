import { calculateDeduction } from '@/domain/dose';
import { toLocalDate } from '@/domain/localDate';
import type { Session } from '@/domain/records/session';
import type { Vial } from '@/domain/records/vial';
import { getSessionDose } from '@/domain/session';
import { getVialContents, haveSameSubstance, sumBalance } from '@/domain/vial';

import { selectItemDetails } from './scheduleSelectors';
import { selectVialSteps } from './stepSelectors';
import type { Tables } from './tables';
import { selectVialState } from './vialSelectors';

/**
 * The vial whose steps need another vial after the new `session`: its own, if that cannot supply
 * the same dose again, or its step's, if the user drew that substance from a different one.
 */
export function selectVialToReplace(tables: Tables, session: Session): Vial | undefined {
  const vial = tables.vials.getById(session.vialId);
  const dose = getSessionDose(session);
  if (!vial || !dose) return undefined;

  const { remainingAmount } = selectVialState(tables, vial, toLocalDate(session.createdAt));
  const deduction = calculateDeduction(getVialContents(vial), dose) ?? 0;
  if (sumBalance([remainingAmount, -deduction], vial.amount) < 0) {
    return selectVialSteps(tables, vial.id).length > 0 ? vial : undefined;
  }
  const item = tables.scheduleItems.getById(session.scheduleItemId);
  const stepVialId = item && selectItemDetails(tables, item).sessionDefaults.vialId;
  const stepVial = tables.vials.getById(stepVialId);
  return stepVial !== vial && haveSameSubstance(stepVial, vial) ? stepVial : undefined;
}
