import { CATEGORY_FIELDS } from '@/domain/categoryFields';
import { MAX_UNIT_LENGTH, type Measurement } from '@/domain/records/measurement';
import type { Session } from '@/domain/records/session';
import type { TreatmentType } from '@/domain/records/treatmentType';
import { createSession } from '@/domain/session';
import type { AppContext } from '@/store/AppContext';

import { WEIGHT_CELL } from '../csvHeaders';

import { createInstantReader, type RowInstant } from './createInstantReader';
import { createNameReader } from './createNameReader';
import { createQuantityReader } from './createQuantityReader';
import { isWeightUnit, parseUnit } from './quantityText';
import type { AskQuestion } from './questions';
import {
  assertNameLengths,
  assertTaken,
  createDetailsReader,
  readDoseBasis,
} from './sessionDetails';
import { RowError, type RowFields, type SourceRow } from './SourceRow';

export type ImportedRecord = { hasTime: boolean } & (
  | { kind: 'session'; session: Session; type: TreatmentType }
  | { kind: 'measurement'; measurement: Measurement }
);

/** `readRecord` turns a row's text into a record, or throws `RowError`. */
export function createRecordReader(
  { services, store }: AppContext,
  rows: readonly SourceRow[],
  importId: string,
  ask: AskQuestion,
) {
  const { idGenerator } = services;
  const now = services.clock.getNow();
  const readInstant = createInstantReader(rows, now, ask);
  const quantities = createQuantityReader(rows, ask);
  const { readNames, newTypes } = createNameReader(store.getState(), idGenerator, ask);
  const readDetails = createDetailsReader();

  function readMeasurement(fields: RowFields, instant: RowInstant): Measurement {
    const { weight, measurement: name = WEIGHT_CELL, value = '', unit = '' } = fields;
    const common = {
      id: idGenerator.createId(),
      measuredAt: instant.timestamp,
      utcOffsetMinutes: instant.utcOffsetMinutes,
      importId,
      updatedAt: now,
    };
    const isWeight =
      name.toLowerCase() === WEIGHT_CELL.toLowerCase() && (!unit || isWeightUnit(parseUnit(unit)));
    if (weight || isWeight) {
      return { ...common, kind: 'weight', ...quantities.readWeight(weight ?? value, unit) };
    }
    if (unit.length > MAX_UNIT_LENGTH) throw new RowError('too_long', unit);
    return { ...common, kind: 'custom', name, unit, value: quantities.readSignedNumber(value) };
  }

  function readSession(fields: RowFields, instant: RowInstant): ImportedRecord {
    assertTaken(fields);
    const { type, substance, productName } = readNames(fields);
    const dose = fields.dose
      ? quantities.readDose(fields.dose, fields.unit, substance ?? productName ?? type.name)
      : undefined;
    const { area, points, route, sideEffects, notes } = readDetails(fields);
    // Without a `vialId`, imported history deducts from no vial.
    const session = createSession(
      {
        occurredAt: instant.timestamp,
        utcOffsetMinutes: instant.utcOffsetMinutes,
        treatmentTypeId: type.id,
        area: area ?? CATEGORY_FIELDS[type.category].defaultArea,
        substance,
        productName,
        dose: dose?.amount,
        doseUnit: dose?.unit ?? 'none',
        doseBasis: dose && readDoseBasis(fields.doseBasis),
        batch: fields.batch,
        clinic: fields.clinic,
        durationMinutes: quantities.readInUnit(fields.duration, 'min'),
        needleDepthMm: quantities.readInUnit(fields.needleDepth, 'mm'),
        route,
        sideEffects,
        notes,
        points: points.map((point) => ({ ...point, id: idGenerator.createId() })),
        importId,
      },
      { id: idGenerator.createId(), now },
    );
    return { kind: 'session', session, type, hasTime: instant.hasTime };
  }

  function readRecord({ fields, rejection }: SourceRow): ImportedRecord {
    if (rejection) throw new RowError(rejection.reason, rejection.value);
    const instant = readInstant(fields);
    assertNameLengths(fields);
    if (!fields.weight && !fields.measurement) return readSession(fields, instant);
    const measurement = readMeasurement(fields, instant);
    return { kind: 'measurement', measurement, hasTime: instant.hasTime };
  }

  return { readRecord, newTypes };
}
