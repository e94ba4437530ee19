import fc from 'fast-check';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import type { Dataset } from '@/domain/records/collections';
import { AMOUNT_UNITS, AREAS } from '@/domain/records/fields';
import type { Measurement } from '@/domain/records/measurement';
import type { Session } from '@/domain/records/session';
import { createTestContext } from '@tests/support/createTestContext';
import { importCsv, previewCsv } from '@tests/support/importFixtures';
import { buildSession, buildVial, NOW } from '@tests/support/records';

import { parseCsv } from '../import/parseCsv';
import { readImportFile } from '../import/readImportFile';

import { exportCsv, type CsvSubject } from './exportCsv';

async function exportText(records: Partial<Dataset>, subject: CsvSubject): Promise<string> {
  const context = await createTestContext(records);
  return readImportFile(context.services.fileExchange, await exportCsv(context, subject));
}

function omitIdentity({ id, importId, createdAt, updatedAt, points, ...session }: Session) {
  return { ...session, points: points.map(({ id: pointId, ...point }) => point) };
}

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'aé0 =+-@\'",;|\n'), maxLength: 12 })
  .map((text) => text.trim())
  .filter(Boolean);
const sessionArbitrary = fc.record({
  occurredAt: fc.integer({ min: 0, max: 100_000_000 }).map((seconds) => NOW - seconds * 1000),
  utcOffsetMinutes: fc.constantFrom(-300, 0, 345),
  treatmentTypeId: fc.constantFrom(...Object.values(BUILTIN_TYPES).map(({ id }) => id)),
  area: fc.constantFrom(...AREAS),
  dose: fc.constantFrom(0.25, 1.125, 5000, 0.208333333333333),
  doseUnit: fc.constantFrom(...AMOUNT_UNITS),
  substance: fc.option(textArbitrary, { nil: undefined }),
  batch: fc.option(textArbitrary, { nil: undefined }),
  clinic: fc.option(textArbitrary, { nil: undefined }),
  notes: textArbitrary,
});

test('any exported session imports back unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(sessionArbitrary, async (input) => {
      const session = buildSession(input);
      const { sessions } = await previewCsv(await exportText({ sessions: [session] }, 'sessions'));
      expect(sessions.map(omitIdentity)).toEqual([omitIdentity(session)]);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('points, technique and the basis of a blend dose import back', async () => {
  const session = buildSession({
    productName: 'Glow 70 mg',
    dose: 2,
    doseBasis: { kind: 'component', substance: 'GHK-Cu' },
    route: 'subcutaneous',
    durationMinutes: 5,
    needleDepthMm: 0.5,
    sideEffects: ['Nausea', 'Bruising'],
    points: [{ id: 'point', view: 'body_front', x: 0.45, y: 0.6, dose: 2 }],
  });
  const { sessions } = await previewCsv(await exportText({ sessions: [session] }, 'sessions'));
  expect(sessions.map(omitIdentity)).toEqual([omitIdentity(session)]);
});

test('a custom treatment type is created on a phone that lacks it', async () => {
  const type = { ...BUILTIN_TYPES.peel, id: 'laser', name: 'Laser', builtin: false };
  const sessions = [buildSession({ treatmentTypeId: type.id })];
  const context = await createTestContext();
  await importCsv(context, await exportText({ treatmentTypes: [type], sessions }, 'sessions'));
  expect(context.store.getState().treatmentTypes.records.at(-1)).toMatchObject({
    name: 'Laser',
    category: 'peel',
  });
});

test('measurements import back', async () => {
  const common = { measuredAt: NOW, utcOffsetMinutes: 60, updatedAt: NOW };
  const measurements: Measurement[] = [
    { ...common, id: 'a', kind: 'weight', value: 81.125, unit: 'kg' },
    { ...common, id: 'b', kind: 'custom', name: 'Waist change', value: -1.5, unit: 'cm' },
  ];
  const preview = await previewCsv(await exportText({ measurements }, 'measurements'));
  expect(preview.measurements).toMatchObject(measurements.map(({ id, ...fields }) => fields));
});

test('user text is not written as a formula', async () => {
  const text = await exportText({ sessions: [buildSession({ notes: '=1+1' })] }, 'sessions');
  expect(text).toContain(",'=1+1,");
});

test('a vial is exported with its remaining amount', async () => {
  const vial = buildVial();
  const sessions = [buildSession({ dose: 0.25, vialId: vial.id }, vial)];
  expect(await exportText({ vials: [vial], sessions }, 'vials')).toContain(
    'BPC-157,BPC-157,Powder,In use,5,4.75,mg,2,',
  );
});

test('the import refuses a vial export', async () => {
  const text = await exportText({ vials: [buildVial()] }, 'vials');
  expect(() => parseCsv(text)).toThrow(expect.objectContaining({ reason: 'vial_list' }) as Error);
});

test('a full disk leaves no file', async () => {
  const context = await createTestContext({ sessions: [buildSession()] });
  context.services.fileExchange.setCapacityBytes(10);
  await expect(exportCsv(context, 'sessions')).rejects.toThrow('ENOSPC');
  expect(context.services.fileExchange.getTemporaryFileNames()).toEqual([]);
});
