import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { addLocalDays, DAY_MS, MINUTE_MS, toLocalDate, toTimestamp } from '@/domain/localDate';
import { EMPTY_DATASET, type Dataset } from '@/domain/records/collections';
import type { Timestamp } from '@/domain/records/fields';
import type { Routine } from '@/domain/records/routine';
import type { Vial } from '@/domain/records/vial';
import { createSession, getSessionDose, type SessionInput } from '@/domain/session';
import { planScheduleItems } from '@/store/scheduleItemPlanning';
import { selectItemDetails } from '@/store/scheduleSelectors';
import { createTables } from '@/store/tables';
import { createFakeIdGenerator } from '@dev/fakes/createFakeIdGenerator';

import { createRandom } from './createRandom';
import { createSampleClinicVisits } from './createSampleClinicVisits';
import {
  createSampleProducts,
  createSampleVial,
  createVialSeries,
  VIAL_TEMPLATES,
} from './createSampleInventory';
import { createSampleCheckIns, createSampleMeasurements } from './createSamplePhotos';
import { createSamplePoints } from './createSamplePoints';
import { createSampleRoutines } from './createSampleRoutines';

export interface SampleOptions {
  now: Timestamp;
  dayCount: number;
  photoCount: number;
  hasSupplementRoutine?: boolean;
  seed?: number;
}

const MISSED_ITEM_RATIO = 0.02;
const MAX_LOGGING_DELAY_MINUTES = 12;
/** Items that became due within this time are still open. */
const OPEN_ITEM_AGE_MS = 30 * MINUTE_MS;

/** A seeded history of about eight sessions a day, with its routines, items, vials and photos. */
export function createSampleDataset({
  now,
  dayCount,
  photoCount,
  hasSupplementRoutine,
  seed = 1,
}: SampleOptions): Dataset {
  const { createId } = createFakeIdGenerator('5a3b1e00');
  const getRandom = createRandom(seed);
  const createdAt = toTimestamp(addLocalDays(toLocalDate(now), -dayCount), '06:00');

  const products = createSampleProducts(createId);
  const glp1Series = createVialSeries(VIAL_TEMPLATES.glp1, createId, createdAt);
  const blendSeries = createVialSeries(VIAL_TEMPLATES.blend, createId, createdAt);
  const seriesByFirstVialId = new Map(
    [glp1Series, blendSeries].map((series) => [series.getCurrentVial().id, series]),
  );
  const routines = createSampleRoutines({
    createdAt,
    createId,
    vialIds: { glp1: glp1Series.getCurrentVial().id, blend: blendSeries.getCurrentVial().id },
    productIds: Object.fromEntries(products.map(({ name, id }) => [name, id])),
    hasSupplementRoutine,
  });

  const categories = new Map(
    Object.values(BUILTIN_TYPES).map(({ id, category }) => [id, category]),
  );
  const sessionCounts = new Map<string, number>();
  const createSampleSession = (input: SessionInput, vial?: Vial) => {
    const sessionIndex = sessionCounts.get(input.treatmentTypeId) ?? 0;
    sessionCounts.set(input.treatmentTypeId, sessionIndex + 1);
    const category = categories.get(input.treatmentTypeId) ?? 'other';
    const points = createSamplePoints({ category, sessionIndex, createId, getRandom });
    const product = products.find(({ id }) => id === input.productId);
    return createSession(
      { ...input, points },
      { id: createId(), now: input.occurredAt, vial, product },
    );
  };

  const clinicSessions = createSampleClinicVisits(now, dayCount).map((input) =>
    createSampleSession(input),
  );
  const tables = createTables({
    ...EMPTY_DATASET,
    products,
    routines,
    sessions: clinicSessions,
    vials: [...glp1Series.vials, ...blendSeries.vials],
  });
  const scheduleItems = [...(planScheduleItems(tables, now).scheduleItems?.put ?? [])].sort(
    (first, second) => first.dueAt - second.dueAt,
  );

  const routineSessions = scheduleItems
    .filter((item) => item.dueAt < now - OPEN_ITEM_AGE_MS && getRandom() >= MISSED_ITEM_RATIO)
    .map((item) => {
      const { sessionDefaults } = selectItemDetails(tables, item);
      const occurredAt =
        item.dueAt + Math.floor(getRandom() * MAX_LOGGING_DELAY_MINUTES) * MINUTE_MS;
      const dose = getSessionDose(sessionDefaults);
      const vial =
        dose && seriesByFirstVialId.get(sessionDefaults.vialId ?? '')?.drawDose(dose, occurredAt);
      return createSampleSession({ ...sessionDefaults, occurredAt }, vial);
    });

  const linkCurrentVials = (routine: Routine): Routine => ({
    ...routine,
    steps: routine.steps.map((step) => ({
      ...step,
      vialId: seriesByFirstVialId.get(step.vialId ?? '')?.getCurrentVial().id,
    })),
  });
  const expiredVial = createSampleVial(VIAL_TEMPLATES.spare, createId(), now - 376 * DAY_MS);

  return {
    ...EMPTY_DATASET,
    products,
    vials: [...glp1Series.vials, ...blendSeries.vials, expiredVial],
    routines: routines.map(linkCurrentVials),
    scheduleItems,
    sessions: [
      ...clinicSessions,
      ...routineSessions,
      ...createSampleCheckIns({ now, dayCount, photoCount }),
    ].sort((first, second) => first.occurredAt - second.occurredAt),
    measurements: createSampleMeasurements({ now, dayCount }),
  };
}
