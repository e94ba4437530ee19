import { MINUTE_MS, toLocalDate, toTimeOfDay } from '@/domain/localDate';
import { getPointLabel } from '@/domain/map/sites';
import type { LocalDate, Timestamp } from '@/domain/records/fields';
import type { Measurement } from '@/domain/records/measurement';
import type { Session } from '@/domain/records/session';
import type { Vial } from '@/domain/records/vial';
import { getVialContents } from '@/domain/vial';
import type { Tables } from '@/store/tables';
import { selectVialState } from '@/store/vialSelectors';
import { AREA_LABELS, CATEGORY_LABELS, ROUTE_LABELS, VIAL_KIND_LABELS } from '@/strings/labels';
import { VIAL_STATUS_LABELS } from '@/strings/vialDescriptions';

import { CSV_HEADERS, REMAINING_AMOUNT_HEADER, TOTAL_BASIS_CELL, WEIGHT_CELL } from '../csvHeaders';

export type CsvCell = string | number | undefined;
export type CsvColumn<Item> = readonly [header: string, getCell: (item: Item) => CsvCell];

/** `UTC-05:00`. A leading sign would be a formula. */
function formatUtcOffset(offsetMinutes: number): string {
  const hoursAndMinutes = toTimeOfDay(0, Math.abs(offsetMinutes));
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

function listTimeColumns<Item extends { utcOffsetMinutes: number }>(
  getTimestamp: (item: Item) => Timestamp,
): CsvColumn<Item>[] {
  const toWallClock = (item: Item) =>
    new Date(getTimestamp(item) + item.utcOffsetMinutes * MINUTE_MS).toISOString();
  return [
    [CSV_HEADERS.date, (item) => toWallClock(item).slice(0, 10)],
    [CSV_HEADERS.time, (item) => toWallClock(item).slice(11, 19)],
    [CSV_HEADERS.utcOffset, (item) => formatUtcOffset(item.utcOffsetMinutes)],
  ];
}

export function listSessionColumns({ treatmentTypes }: Tables): CsvColumn<Session>[] {
  const getType = (session: Session) => treatmentTypes.getById(session.treatmentTypeId);
  return [
    ...listTimeColumns<Session>((session) => session.occurredAt),
    [CSV_HEADERS.treatment, (session) => getType(session)?.name],
    [CSV_HEADERS.category, (session) => CATEGORY_LABELS[getType(session)?.category ?? 'other']],
    [CSV_HEADERS.substance, (session) => session.substance],
    [CSV_HEADERS.product, (session) => session.productName],
    [CSV_HEADERS.dose, (session) => session.dose],
    [CSV_HEADERS.unit, ({ doseUnit }) => (doseUnit === 'none' ? undefined : doseUnit)],
    [
      CSV_HEADERS.doseBasis,
      ({ doseBasis }) => (doseBasis?.kind === 'total' ? TOTAL_BASIS_CELL : doseBasis?.substance),
    ],
    ['Draw (mL)', (session) => session.drawVolumeMl],
    ['Waste (mL)', (session) => session.wasteMl],
    [CSV_HEADERS.batch, (session) => session.batch],
    [CSV_HEADERS.area, (session) => AREA_LABELS[session.area]],
    [CSV_HEADERS.site, ({ points }) => [...new Set(points.map(getPointLabel))].join('; ')],
    [CSV_HEADERS.route, ({ route }) => route && ROUTE_LABELS[route]],
    [CSV_HEADERS.duration, (session) => session.durationMinutes],
    [CSV_HEADERS.needleDepth, (session) => session.needleDepthMm],
    [CSV_HEADERS.sideEffects, (session) => session.sideEffects?.join('; ')],
    [CSV_HEADERS.clinic, (session) => session.clinic],
    [CSV_HEADERS.notes, (session) => session.notes],
    [
      CSV_HEADERS.points,
      ({ points }) =>
        points.length > 0 ? JSON.stringify(points.map(({ id, ...point }) => point)) : '',
    ],
  ];
}

export function listVialColumns(tables: Tables, today: LocalDate): CsvColumn<Vial>[] {
  const getState = (vial: Vial) => selectVialState(tables, vial, today);
  return [
    [CSV_HEADERS.product, (vial) => vial.productName],
    [CSV_HEADERS.substance, (vial) => vial.substance],
    ['Kind', (vial) => VIAL_KIND_LABELS[vial.kind]],
    ['Status', (vial) => VIAL_STATUS_LABELS[getState(vial).status]],
    ['Full amount', (vial) => vial.amount],
    [REMAINING_AMOUNT_HEADER, (vial) => getState(vial).remainingAmount],
    [CSV_HEADERS.unit, (vial) => vial.amountUnit],
    ['Volume (mL)', (vial) => getVialContents(vial).volumeMl],
    [
      'Components',
      ({ components, amountUnit }) =>
        components
          ?.map(({ substance, amount }) => `${substance} ${amount} ${amountUnit}`)
          .join('; '),
    ],
    ['Vendor', (vial) => vial.vendor],
    [CSV_HEADERS.batch, (vial) => vial.batch],
    ['Added', (vial) => toLocalDate(vial.createdAt)],
    ['Reconstituted', (vial) => vial.reconstitutedAt],
    ['Expiry', (vial) => vial.expiry],
    ['Use by', (vial) => getState(vial).useByDate],
    [CSV_HEADERS.notes, (vial) => vial.notes],
  ];
}

export function listMeasurementColumns(): CsvColumn<Measurement>[] {
  return [
    ...listTimeColumns<Measurement>((measurement) => measurement.measuredAt),
    [CSV_HEADERS.measurement, (item) => (item.kind === 'weight' ? WEIGHT_CELL : item.name)],
    [CSV_HEADERS.value, (measurement) => measurement.value],
    [CSV_HEADERS.unit, (measurement) => measurement.unit],
  ];
}
