import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { HOUR_MS } from '@/domain/localDate';
import { deleteAllData } from '@/importExport/deleteAllData';
import { commitImport, undoImport } from '@/importExport/import/importActions';
import { listNoteRows } from '@/importExport/import/listNoteRows';
import type { SourceRow } from '@/importExport/import/SourceRow';
import { refreshEntitlement, sendBillingRequest } from '@/store/entitlementActions';
import { importHealthWeights, setHealthSync } from '@/store/healthActions';
import { deleteMeasurement, saveMeasurement } from '@/store/measurementActions';
import { addSessionPhotos, deleteSessionPhoto, updateSessionPhoto } from '@/store/photoActions';
import { deleteProduct, saveProduct } from '@/store/productActions';
import { enableCalendarSync } from '@/store/reminderSettings';
import {
  deleteRoutine,
  moveStepsToVial,
  moveStepsToVialCopy,
  saveRoutine,
  setRoutineActive,
} from '@/store/routineActions';
import { logItems, skipItems, snoozeItems, unskipItems } from '@/store/scheduleItemActions';
import { deleteSessions, saveSessions } from '@/store/sessionActions';
import { updateDeviceState, updateSettings } from '@/store/settings';
import { saveTreatmentType } from '@/store/treatmentTypeActions';
import {
  adjustVial,
  createVial,
  deleteAdjustment,
  deleteVial,
  editVial,
  setVialDiscarded,
} from '@/store/vialActions';
import {
  buildPhotoSession,
  createBackupBytes,
  createPhotoContext,
  restoreBytes,
} from '@tests/support/backups';
import { createTestContext, type TestContext } from '@tests/support/createTestContext';
import { ZINC_PRODUCT } from '@tests/support/healthFixtures';
import { previewRows, readCsv } from '@tests/support/importFixtures';
import { writePhotoFiles } from '@tests/support/photoFixtures';
import { buildSession, buildVial, NOW } from '@tests/support/records';
import { buildRoutine, buildScheduleItem, buildStep } from '@tests/support/routineFixtures';

import { attachPhoto } from './attachPhoto';

const IMPORT_ID = 'import-1';
const VIAL = buildVial({
  adjustments: [{ id: 'waste-1', kind: 'waste', amount: -1, amountUnit: 'mg', createdAt: NOW }],
});
const ROUTINE = buildRoutine({
  steps: [buildStep(), buildStep({ id: 'step-2', vialId: VIAL.id, defaultDose: 0.25 })],
});
const DUE_ITEM = buildScheduleItem();
const SKIPPED_ITEM = buildScheduleItem({ date: '2027-01-12', skipped: true });
const WEIGHT = { id: 'weight-1', kind: 'weight', measuredAt: NOW, value: 70, unit: 'kg' } as const;

/** Five of these fill a partition, and 32 exceed the largest value. */
function buildLargeSessions(idPrefix: string, count: number) {
  const fields = { dose: 0.1, vialId: VIAL.id, productId: ZINC_PRODUCT.id, importId: IMPORT_ID };
  return Array.from({ length: count }, (_, index) =>
    buildSession({ ...fields, id: `${idPrefix}-${index}`, notes: 'x'.repeat(5000) }, VIAL),
  );
}

/** The records that every action starts from, with two partitions of sessions and a snapshot. */
export async function createInitialContext(): Promise<TestContext> {
  const context = await createTestContext({
    products: [ZINC_PRODUCT],
    vials: [VIAL, buildVial({ id: 'vial-2' })],
    routines: [ROUTINE],
    scheduleItems: [DUE_ITEM, SKIPPED_ITEM],
    sessions: [...buildLargeSessions('old', 7), ...['first', 'second'].map(buildPhotoSession)],
    measurements: [{ ...WEIGHT, utcOffsetMinutes: 0, updatedAt: NOW, importId: IMPORT_ID }],
    deviceState: [{ id: 'deviceState', healthSync: true }],
  });
  await writePhotoFiles(context.services.photoFiles, ['first.jpg', 'second.jpg']);
  context.services.health.addExternalWeight({ sampleId: 'scale', measuredAt: NOW, kilograms: 71 });
  await context.store.refreshSnapshot();
  return context;
}

/** One photo is identical on both phones, one differs under the same name and one is new. */
async function restoreOtherPhone(context: TestContext): Promise<void> {
  const otherPhone = await createPhotoContext({ first: [0xff, 0xd8], second: [2], third: [3] });
  await restoreBytes(context, await createBackupBytes(otherPhone));
}

async function importRows(context: TestContext, rows: SourceRow[]): Promise<void> {
  const preview = await previewRows(rows, { context });
  await commitImport(context, preview, preview.newRows);
}

function importCsv(context: TestContext, sessionCount: number): Promise<void> {
  const sessionRows = Array.from(
    { length: sessionCount },
    (_, index) => `2026-12-01,08:${10 + index},Peptide,${index + 1},mg,,,${'x'.repeat(4500)}`,
  );
  const header = 'Date,Time,Treatment,Dose,Unit,Measurement,Value,Notes';
  const weightRow = '2026-12-01,07:00,,,kg,Weight,70,';
  return importRows(context, readCsv([header, ...sessionRows, weightRow].join('\n')));
}

export type Action = (context: TestContext) => Promise<unknown>;

/** Every action that the user can start. */
export const ACTIONS: Record<string, Action> = {
  'create a session': (context) => saveSessions(context, [buildSession({ id: 'new' })]),
  'create a session with a photo': (context) =>
    attachPhoto(context, 'new', (photos) => saveSessions(context, [buildSession({ photos })])),
  'create sessions in several partitions': (context) =>
    saveSessions(context, buildLargeSessions('new', 10)),
  'create more sessions than a journal holds': (context) =>
    saveSessions(context, buildLargeSessions('new', 32)),
  'edit a session': (context) =>
    saveSessions(context, [buildSession({ id: 'old-0', vialId: VIAL.id, dose: 0.2 }, VIAL)]),
  'delete a session with a photo': (context) => deleteSessions(context, ['first']),
  'delete sessions of two partitions': (context) => deleteSessions(context, ['old-0', 'old-6']),

  'add a photo': (context) =>
    attachPhoto(context, 'new', (photos) => addSessionPhotos(context, 'first', photos)),
  'edit a photo': (context) =>
    updateSessionPhoto(context, 'first', 'first', { kind: 'after', area: 'neck', takenAt: NOW }),
  'delete a photo': (context) => deleteSessionPhoto(context, 'first', 'first'),

  'create a vial': (context) => createVial(context, { ...VIAL, openingAmount: 3 }),
  'edit a vial': (context) => editVial(context, VIAL.id, { ...VIAL, diluentMl: 1 }),
  'correct a vial': (context) => adjustVial(context, VIAL.id, { kind: 'correction', amount: 2 }),
  'delete an adjustment': (context) => deleteAdjustment(context, VIAL.id, 'waste-1'),
  'discard a vial': (context) => setVialDiscarded(context, VIAL.id, true),
  'delete a used vial': (context) => deleteVial(context, VIAL.id),
  'edit a product': (context) => saveProduct(context, { ...ZINC_PRODUCT, brand: 'Acme' }),
  'delete a used product': (context) => deleteProduct(context, ZINC_PRODUCT.id),
  'edit a treatment type': (context) =>
    saveTreatmentType(context, { ...BUILTIN_TYPES.peptide, minIntervalDays: 3 }),

  'create a routine': (context) =>
    saveRoutine(context, buildRoutine({ id: 'new', steps: [buildStep({ id: 'new' })] })),
  'edit a routine': (context) =>
    saveRoutine(context, { ...ROUTINE, steps: [buildStep({ timeOfDay: '20:00' })] }),
  'pause a routine': (context) => setRoutineActive(context, ROUTINE.id, false),
  'delete a routine': (context) => deleteRoutine(context, ROUTINE.id),
  'move steps to a spare vial': (context) => moveStepsToVial(context, VIAL.id, 'vial-2'),
  'move steps to a copy of the vial': (context) => moveStepsToVialCopy(context, VIAL.id),
  'log an item': (context) => logItems(context, [DUE_ITEM.id]),
  'skip an item': (context) => skipItems(context, [DUE_ITEM.id]),
  'undo a skip': (context) => unskipItems(context, [SKIPPED_ITEM.id]),
  'snooze an item': (context) => snoozeItems(context, [DUE_ITEM.id], NOW + HOUR_MS),

  'create a weight in another unit': (context) =>
    saveMeasurement(context, { ...WEIGHT, id: 'new', unit: 'lb' }),
  'delete a measurement': (context) => deleteMeasurement(context, WEIGHT.id),
  'read weights from the health app': importHealthWeights,

  'change a setting': (context) => updateSettings(context, { syringeCapacityMl: 0.3 }),
  'turn the app lock on': (context) => updateDeviceState(context, { appLock: true }),
  'turn calendar sync on': enableCalendarSync,
  'turn health sync off': (context) => setHealthSync(context, false),
  'refresh the entitlement': refreshEntitlement,
  'start a trial': (context) => sendBillingRequest(context, 'startTrial'),

  'import a CSV file': (context) => importCsv(context, 2),
  'import more rows than a journal holds': (context) => importCsv(context, 40),
  'import notes': (context) => importRows(context, listNoteRows('2026-12-01 Botox 20 units')),
  'undo an import': (context) => undoImport(context, IMPORT_ID),

  'restore a backup': restoreOtherPhone,
  'delete all data': (context) => deleteAllData(context, { includesHealthSamples: false }),
};
