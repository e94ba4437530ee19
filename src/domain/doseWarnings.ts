import { removeStorageError, scaleDecimal } from './decimal';
import {
  calculateConcentration,
  calculateDeduction,
  getBasisAmount,
  toDose,
  type Amount,
  type Dose,
} from './dose';
import type { LocalDate } from './records/fields';
import type { Session } from './records/session';
import type { VialContents } from './records/vial';
import { convertAmount } from './units';
import { sumBalance, type VialState } from './vial';

/** Every warning can be overridden. */
export type DoseWarning =
  | { kind: 'expired'; useByDate: LocalDate }
  | { kind: 'discarded' }
  | { kind: 'exceeds_remaining'; deduction: Amount; remaining: Amount }
  | { kind: 'dose_increase'; dose: Dose; previousDose: Dose }
  | { kind: 'concentration_change'; concentration: Amount; previousConcentration: Amount };

interface DoseWarningInput {
  dose: Dose;
  wasteMl?: number;
  contents?: VialContents;
  /** Without the deduction of the session that is being edited. */
  vialState?: VialState;
  /** Earlier sessions of the same substance, oldest first. */
  previousSessions: readonly Session[];
}

const MAX_UNWARNED_DOSE_RATIO = 2;

export function getDoseWarnings(input: DoseWarningInput): DoseWarning[] {
  return [
    getVialWarning(input),
    getSupplyWarning(input),
    getDoseIncreaseWarning(input),
    getConcentrationWarning(input),
  ].filter((warning) => warning !== undefined);
}

function getVialWarning({ vialState }: DoseWarningInput): DoseWarning | undefined {
  if (vialState?.status === 'discarded') return { kind: 'discarded' };
  if (!vialState?.isExpired || !vialState.useByDate) return undefined;
  return { kind: 'expired', useByDate: vialState.useByDate };
}

function getSupplyWarning(input: DoseWarningInput): DoseWarning | undefined {
  const { contents, dose, wasteMl, vialState } = input;
  if (!contents || !vialState) return undefined;
  const deductedAmount = calculateDeduction(contents, dose, wasteMl) ?? 0;
  const { remainingAmount } = vialState;
  if (sumBalance([remainingAmount, -deductedAmount], contents.amount) >= 0) return undefined;
  return {
    kind: 'exceeds_remaining',
    deduction: { amount: deductedAmount, unit: contents.amountUnit },
    remaining: { amount: remainingAmount, unit: contents.amountUnit },
  };
}

/** Includes every component of a blend, so that doses with different bases are comparable. */
function getTotalAmount(dose: Dose, contents: VialContents | undefined): Amount {
  const basisAmount = contents && getBasisAmount(contents, dose.basis);
  if (!contents || !basisAmount) return dose;
  return { amount: scaleDecimal(dose.amount, contents.amount, basisAmount), unit: dose.unit };
}

function calculateRatio(current: Amount, previous: Amount): number | undefined {
  const currentAmount = convertAmount(current.amount, current.unit, previous.unit);
  return currentAmount && removeStorageError(scaleDecimal(currentAmount, 1, previous.amount));
}

function getDoseIncreaseWarning(input: DoseWarningInput): DoseWarning | undefined {
  const { dose, contents, previousSessions } = input;
  const session = previousSessions.findLast((candidate) => candidate.dose !== undefined);
  const previousDose = session && toDose(session.dose, session.doseUnit, session.doseBasis);
  if (!previousDose) return undefined;
  const ratio = calculateRatio(
    getTotalAmount(dose, contents),
    getTotalAmount(previousDose, session.vialContents),
  );
  if (ratio === undefined || ratio <= MAX_UNWARNED_DOSE_RATIO) return undefined;
  return { kind: 'dose_increase', dose, previousDose };
}

function getConcentrationWarning(input: DoseWarningInput): DoseWarning | undefined {
  const { dose, contents, previousSessions } = input;
  const concentration = contents && calculateConcentration(contents, dose.basis);
  if (!concentration) return undefined;
  const previousContents = previousSessions.findLast(
    (session) => session.vialContents?.volumeMl !== undefined,
  )?.vialContents;
  const previousConcentration =
    previousContents && calculateConcentration(previousContents, dose.basis);
  if (!previousConcentration || calculateRatio(concentration, previousConcentration) === 1) {
    return undefined;
  }
  return { kind: 'concentration_change', concentration, previousConcentration };
}
