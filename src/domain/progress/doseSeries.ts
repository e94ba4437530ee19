import { getBasisAmount, toSubstanceKey } from '../dose';
import { groupByKey } from '../groupByKey';
import { AMOUNT_UNITS, type AmountUnit } from '../records/fields';
import type { Session } from '../records/session';
import { areUnitsCompatible, convertAmount } from '../units';
import { toFractionalDay, type ChartPoint } from './chartRange';

export interface DoseSeries {
  key: string;
  substance: string;
  /** The unit of the latest dose. Every point is converted into it. */
  unit: AmountUnit;
  points: ChartPoint[];
}

interface SubstanceDose {
  substance: string;
  amount: number;
  unit: AmountUnit;
  day: number;
}

/**
 * One series per substance and unit family, the most recently dosed first. A dose of a blend counts
 * towards each component, so the chart does not depend on the dose basis. Waste is not a dose.
 */
export function createDoseSeries(
  sessions: readonly Session[],
  getFallbackName: (session: Session) => string,
): DoseSeries[] {
  const allDoses = sessions.flatMap((session) => getSubstanceDoses(session, getFallbackName));
  return [...groupByKey(allDoses, getSeriesKey)]
    .flatMap(([key, doses]) => toSeries(key, doses) ?? [])
    .sort((first, second) => (second.points.at(-1)?.day ?? 0) - (first.points.at(-1)?.day ?? 0));
}

/** The first series whose dose changes: a daily supplement is always recent, and always flat. */
export function chooseDefaultSeries(allSeries: readonly DoseSeries[]): DoseSeries | undefined {
  const hasDoseChange = ({ points }: DoseSeries) =>
    points.some((point) => point.value !== points[0]?.value);
  return allSeries.find(hasDoseChange) ?? allSeries[0];
}

function getSubstanceDoses(
  session: Session,
  getFallbackName: (session: Session) => string,
): SubstanceDose[] {
  const { dose, doseUnit: unit, vialContents } = session;
  if (dose === undefined || unit === 'none') return [];
  const day = toFractionalDay(session.occurredAt, session.utcOffsetMinutes);
  const basisAmount = vialContents && getBasisAmount(vialContents, session.doseBasis);
  if (vialContents?.components?.length && basisAmount) {
    // calculateComponentShares gives the same shares, but big.js is too slow for a whole history.
    return vialContents.components.map(({ substance, amount }) => ({
      substance,
      amount: removeFloatError((dose * amount) / basisAmount),
      unit,
      day,
    }));
  }
  return [{ substance: session.substance ?? getFallbackName(session), amount: dose, unit, day }];
}

function getSeriesKey({ substance, unit }: SubstanceDose): string {
  const unitFamily = AMOUNT_UNITS.find((otherUnit) => areUnitsCompatible(otherUnit, unit));
  return `${toSubstanceKey(substance)}:${unitFamily}`;
}

function toSeries(key: string, doses: SubstanceDose[]): DoseSeries | undefined {
  const latestDose = doses.sort((first, second) => first.day - second.day).at(-1);
  if (!latestDose) return undefined;
  const { substance, unit } = latestDose;
  const factors = new Map(AMOUNT_UNITS.map((other) => [other, convertAmount(1, other, unit)]));
  const points = doses.map(({ amount, unit: doseUnit, day }) => ({
    day,
    value: doseUnit === unit ? amount : removeFloatError(amount * (factors.get(doseUnit) ?? NaN)),
  }));
  return { key, substance, unit, points };
}

function removeFloatError(value: number): number {
  return Number(value.toPrecision(12));
}

export interface SideEffectMarker {
  day: number;
  names: readonly string[];
}

export function createSideEffectMarkers(sessions: readonly Session[]): SideEffectMarker[] {
  return sessions.flatMap(({ sideEffects, occurredAt, utcOffsetMinutes }) =>
    sideEffects?.length
      ? { day: toFractionalDay(occurredAt, utcOffsetMinutes), names: sideEffects }
      : [],
  );
}

/** Each side effect with the number of sessions that record it, the most frequent first. */
export function countSideEffects(markers: readonly SideEffectMarker[]) {
  const names = markers.flatMap((marker) => marker.names);
  return [...groupByKey(names, (name) => name)]
    .map(([name, occurrences]) => ({ name, sessionCount: occurrences.length }))
    .sort((first, second) => second.sessionCount - first.sessionCount);
}
