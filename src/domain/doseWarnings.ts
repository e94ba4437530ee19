import { removeStorageError, scaleDecimal } from './decimal';
import {
  calculateConcentration,
  calculateDeduction,
  getBasisAmount,
  isBlend,
  type Amount,
  type Dose,
} from './dose';
import type { LocalDate } from './records/fields';
import type { Session } from './records/session';
import type { DoseBasis, VialContents } from './records/vial';
import { getSessionDose } from './session';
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
  /** The vial had been discarded by the time of the dose. */
  isDiscarded: boolean;
  substance: string;
  /** The earlier sessions that delivered `substance`, blends included, oldest first. */
  getPreviousSessions: (substance: string) => readonly Session[];
}

const MAX_UNWARNED_DOSE_RATIO = 2;
const TOTAL_BASIS: DoseBasis = { kind: 'total' };

export function getDoseWarnings(input: DoseWarningInput): DoseWarning[] {
  return [
    getVialWarning(input),
    getSupplyWarning(input),
    getDoseIncreaseWarning(input),
    getConcentrationWarning(input),
  ].filter((warning) => warning !== undefined);
}

function getVialWarning({ vialState, isDiscarded }: DoseWarningInput): DoseWarning | undefined {
  if (isDiscarded) return { kind: 'discarded' };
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

function toComponentBasis(substance: string): DoseBasis {
  return { kind: 'component', substance };
}

/** The same draw from a blend, measured on `basis`. Any other dose is returned unchanged. */
function convertBasis(dose: Dose, contents: VialContents | undefined, basis: DoseBasis): Dose {
  if (!contents || !isBlend(contents)) return dose;
  const sourceAmount = getBasisAmount(contents, dose.basis);
  const targetAmount = getBasisAmount(contents, basis);
  if (!sourceAmount || !targetAmount) return dose;
  return { amount: scaleDecimal(dose.amount, targetAmount, sourceAmount), unit: dose.unit, basis };
}

function calculateRatio(current: Amount, previous: Amount): number | undefined {
  const currentAmount = convertAmount(current.amount, current.unit, previous.unit);
  return currentAmount && removeStorageError(scaleDecimal(currentAmount, 1, previous.amount));
}

/** What the session delivered on `basis`. A session without a blend has only its dose. */
function getDeliveredDose(session: Session, basis: DoseBasis): Dose | undefined {
  const dose = getSessionDose(session);
  return dose && convertBasis(dose, session.vialContents, basis);
}

function findPreviousSession(
  { substance, getPreviousSessions }: DoseWarningInput,
  basis: DoseBasis,
  isCandidate: (session: Session) => boolean,
): Session | undefined {
  return getPreviousSessions(basis.kind === 'component' ? basis.substance : substance).findLast(
    isCandidate,
  );
}

/** Compares each component of a blend, and then its total, with the previous dose of that. */
function getDoseIncreaseWarning(input: DoseWarningInput): DoseWarning | undefined {
  const { contents, substance } = input;
  const bases: DoseBasis[] = contents?.components?.length
    ? [
        ...contents.components.map((component) => toComponentBasis(component.substance)),
        TOTAL_BASIS,
      ]
    : [toComponentBasis(substance)];
  for (const basis of bases) {
    const dose = convertBasis(input.dose, contents, basis);
    const session = findPreviousSession(input, basis, (candidate) => candidate.dose !== undefined);
    const previousDose = session && getDeliveredDose(session, basis);
    if (previousDose && (calculateRatio(dose, previousDose) ?? 0) > MAX_UNWARNED_DOSE_RATIO) {
      return { kind: 'dose_increase', dose, previousDose };
    }
  }
  return undefined;
}

function getConcentrationWarning(input: DoseWarningInput): DoseWarning | undefined {
  const { dose, contents, substance } = input;
  const basis = isBlend(contents) ? (dose.basis ?? TOTAL_BASIS) : toComponentBasis(substance);
  const concentration = contents && calculateConcentration(contents, basis);
  if (!concentration) return undefined;
  const previousContents = findPreviousSession(
    input,
    basis,
    (session) => session.vialContents?.volumeMl !== undefined,
  )?.vialContents;
  const previousConcentration = previousContents && calculateConcentration(previousContents, basis);
  if (!previousConcentration || calculateRatio(concentration, previousConcentration) === 1) {
    return undefined;
  }
  return { kind: 'concentration_change', concentration, previousConcentration };
}
