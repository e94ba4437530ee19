import { sumDecimals } from './decimal';
import { isSameSubstance } from './dose';
import { addLocalDays, toLocalDate } from './localDate';
import type { AmountUnit, LocalDate } from './records/fields';
import type { Session } from './records/session';
import type { Vial, VialContents } from './records/vial';
import { convertAmount } from './units';

export type VialStatus = 'sealed' | 'active' | 'empty' | 'discarded';

export interface VialState {
  /** In the vial's `amountUnit`. Never below 0. */
  remainingAmount: number;
  status: VialStatus;
  /** The last day of "discard after N days", once that count has started. */
  discardDate?: LocalDate;
  /** The last valid day: the earlier of the expiry and `discardDate`. */
  useByDate?: LocalDate;
  isExpired: boolean;
}

/** A balance within this fraction of the full amount is the residue of repeating decimals. */
const ZERO_BALANCE_TOLERANCE = 1e-12;

/** The fields of a vial that decide its contents. */
export type VialQuantities = Pick<
  Vial,
  'kind' | 'amount' | 'amountUnit' | 'components' | 'diluentMl' | 'fillVolumeMl'
>;

export function getVialContents(vial: VialQuantities): VialContents {
  const { kind, amount, amountUnit, components } = vial;
  const volumeMl = { powder: vial.diluentMl, premixed: vial.fillVolumeMl, volume: amount }[kind];
  return { amount, amountUnit, volumeMl, components };
}

/** Sums signed `amounts`. Three doses of a third of `fullAmount` leave exactly 0. */
export function sumBalance(amounts: readonly number[], fullAmount: number): number {
  const balance = sumDecimals(amounts);
  return Math.abs(balance) < fullAmount * ZERO_BALANCE_TOLERANCE ? 0 : balance;
}

/** Amount plus adjustments minus the deductions of `sessions`. Negative when overdrawn. */
export function calculateVialBalance(vial: Vial, sessions: readonly Session[]): number {
  const toVialUnit = (amount: number, unit: AmountUnit) =>
    convertAmount(amount, unit, vial.amountUnit) ?? 0;
  const adjustments = vial.adjustments.map(({ amount, amountUnit }) =>
    toVialUnit(amount, amountUnit),
  );
  const deductions = sessions.map(({ deductedAmount = 0, vialContents }) =>
    toVialUnit(-deductedAmount, vialContents?.amountUnit ?? vial.amountUnit),
  );
  return sumBalance([vial.amount, ...adjustments, ...deductions], vial.amount);
}

/** Sessions or adjustments refer to the vial's amount, so its kind and unit family are locked. */
export function isVialUsed(vial: Vial, sessions: readonly Session[]): boolean {
  return sessions.length > 0 || vial.adjustments.length > 0;
}

function getVialStatus(vial: Vial, sessions: readonly Session[], balance: number): VialStatus {
  if (vial.discardedAt !== undefined) return 'discarded';
  if (balance <= 0) return 'empty';
  return vial.diluentMl !== undefined || isVialUsed(vial, sessions) ? 'active' : 'sealed';
}

function getDiscardDate(vial: Vial, sessions: readonly Session[]): LocalDate | undefined {
  if (vial.discardAfterDays === undefined) return undefined;
  const [firstSession] = sessions;
  const openedDate =
    vial.reconstitutedAt ??
    (firstSession && toLocalDate(firstSession.occurredAt, firstSession.utcOffsetMinutes));
  return openedDate && addLocalDays(openedDate, vial.discardAfterDays);
}

/** `sessions` are the vial's own, oldest first. */
export function getVialState(
  vial: Vial,
  sessions: readonly Session[],
  today: LocalDate,
): VialState {
  const balance = calculateVialBalance(vial, sessions);
  const discardDate = getDiscardDate(vial, sessions);
  const [useByDate] = [vial.expiry, discardDate].filter((date) => date !== undefined).sort();
  return {
    remainingAmount: Math.max(balance, 0),
    status: getVialStatus(vial, sessions, balance),
    discardDate,
    useByDate,
    isExpired: useByDate !== undefined && today > useByDate,
  };
}

/** Neither empty nor discarded. An expired vial is available after a confirmation. */
export function isVialAvailable({ status }: VialState): boolean {
  return status === 'sealed' || status === 'active';
}

export function haveSameSubstance(first: Vial | undefined, second: Vial | undefined): boolean {
  return isSameSubstance(first?.substance ?? '', second?.substance ?? '');
}

/** A sealed vial of the same product, without the batch, dates and history of `vial`. */
export function createSealedCopy(
  vial: Vial,
  { id, createdAt }: Pick<Vial, 'id' | 'createdAt'>,
): Vial {
  const { batch, expiry, diluentMl, reconstitutedAt, discardedAt, notes, ...product } = vial;
  return { ...product, id, createdAt, adjustments: [] };
}
