import { BUILTIN_TYPES } from './builtinTreatmentTypes';
import { calculateDeduction, calculateDraw, toBasisKey, toDose, type Dose } from './dose';
import { DAY_MS, getUtcOffsetMinutes, toEpochDay, toLocalDate } from './localDate';
import type { LocalDate, Timestamp } from './records/fields';
import type { Product } from './records/product';
import type { Session } from './records/session';
import type { TreatmentType } from './records/treatmentType';
import type { Vial, VialContents } from './records/vial';
import { getVialContents } from './vial';

type ComputedField = 'vialContents' | 'drawVolumeMl' | 'deductedAmount' | 'createdAt' | 'updatedAt';
type DefaultedField = 'id' | 'utcOffsetMinutes' | 'notes' | 'points' | 'photos';

/** What the user states about a session. An existing `id` replaces that session. */
export type SessionInput = Omit<Session, ComputedField | DefaultedField> &
  Partial<Pick<Session, DefaultedField>>;

type VialUseInput = Pick<SessionInput, 'vialId' | 'dose' | 'doseUnit' | 'doseBasis' | 'wasteMl'>;

interface SessionSources {
  id: string;
  now: Timestamp;
  vial?: Vial;
  product?: Product;
  /** The stored version of the session that is being edited. */
  previous?: Session;
}

export function isTooFarInFuture(occurredAt: Timestamp, now: Timestamp): boolean {
  return occurredAt > now + DAY_MS;
}

/** The calendar day in the time zone in which the session happened. */
export function getSessionDate({ occurredAt, utcOffsetMinutes }: Session): LocalDate {
  return toLocalDate(occurredAt, utcOffsetMinutes);
}

/** `getSessionDate` as an epoch day. */
export function getSessionDay({ occurredAt, utcOffsetMinutes }: Session): number {
  return toEpochDay(occurredAt, utcOffsetMinutes);
}

export function getSessionDose(
  session: Pick<Session, 'dose' | 'doseUnit' | 'doseBasis'>,
): Dose | undefined {
  return toDose(session.dose, session.doseUnit, session.doseBasis);
}

export function getSessionTitle(
  session: Session,
  treatmentType: TreatmentType | undefined,
): string {
  return session.productName ?? session.substance ?? treatmentType?.name ?? 'Session';
}

export function isVialUseUnchanged(input: VialUseInput, previous: Session): boolean {
  return (
    input.vialId === previous.vialId &&
    input.dose === previous.dose &&
    input.doseUnit === previous.doseUnit &&
    input.wasteMl === previous.wasteMl &&
    toBasisKey(input.doseBasis) === toBasisKey(previous.doseBasis)
  );
}

/** Builds the record to store, copying what history must keep from the vial and product. */
export function createSession(input: SessionInput, sources: SessionSources): Session {
  const { id, now, vial, product, previous } = sources;
  const keepsProduct = previous !== undefined && previous.productId === input.productId;
  const keepsTime = previous?.occurredAt === input.occurredAt;
  return {
    notes: '',
    points: [],
    photos: [],
    ...input,
    id,
    utcOffsetMinutes:
      input.utcOffsetMinutes ??
      (keepsTime ? previous.utcOffsetMinutes : getUtcOffsetMinutes(input.occurredAt)),
    vialId: vial?.id,
    productId: product?.id,
    productName: keepsProduct
      ? (input.productName ?? product?.name)
      : (product?.name ?? input.productName),
    ...getVialFields(input, sources),
    createdAt: previous?.createdAt ?? now,
    updatedAt: now,
  };
}

function getVialFields(input: SessionInput, { vial, previous }: SessionSources): Partial<Session> {
  if (previous?.vialContents && isVialUseUnchanged(input, previous)) {
    const { vialContents, drawVolumeMl, deductedAmount, productName, substance, batch } = previous;
    return {
      vialContents,
      drawVolumeMl,
      deductedAmount,
      ...(vial && { productName, substance, batch }),
    };
  }
  if (vial) {
    const amounts = calculateAmounts(input, getVialContents(vial));
    if (!amounts)
      throw new Error(`dose ${input.dose} ${input.doseUnit} does not match vial ${vial.id}`);
    return {
      ...amounts,
      productName: vial.productName,
      substance: vial.substance,
      batch: vial.batch,
    };
  }
  // After its vial is deleted, a session still knows the concentration that it was drawn at.
  const deletedVialContents = previous?.vialId === undefined ? previous?.vialContents : undefined;
  return (
    (deletedVialContents && calculateAmounts(input, deletedVialContents)) ?? {
      vialContents: undefined,
      drawVolumeMl: undefined,
      deductedAmount: undefined,
    }
  );
}

function calculateAmounts(
  input: SessionInput,
  vialContents: VialContents,
): Partial<Session> | undefined {
  const dose = getSessionDose(input);
  const deductedAmount = dose && calculateDeduction(vialContents, dose, input.wasteMl);
  if (!dose || deductedAmount === undefined) return undefined;
  return {
    vialContents,
    deductedAmount,
    drawVolumeMl: calculateDraw(vialContents, dose)?.volumeMl,
  };
}

/** False for a photo check-in. */
export function isTreatment(session: Session): boolean {
  return session.treatmentTypeId !== BUILTIN_TYPES.checkIn.id;
}

export function listPhotoFileNames(sessions: readonly Session[]): Set<string> {
  return new Set(sessions.flatMap((session) => session.photos.map((photo) => photo.filePath)));
}
