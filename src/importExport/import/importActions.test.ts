import { DAY_MS } from '@/domain/localDate';
import { ReadOnlyError } from '@/store/readOnly';
import { saveSessions } from '@/store/sessionActions';
import { updateDeviceState } from '@/store/settings';
import { selectVialState } from '@/store/vialSelectors';
import { createTestContext, loadContext } from '@tests/support/createTestContext';
import { importCsv, previewCsv } from '@tests/support/importFixtures';
import { buildSession, buildVial } from '@tests/support/records';

import { selectPastImports, undoImport } from './importActions';

const CSV = 'Date,What,Dose,Weight (kg)\n2026-05-04,BPC-157,1 mg,80\n2026-05-05,BPC-157,1 mg,';

test('an import is one commit', async () => {
  const context = await createTestContext();
  const listener = jest.fn();
  context.store.subscribe(listener);
  await importCsv(context, CSV);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('an import deducts from no vial', async () => {
  const vial = buildVial();
  const context = await createTestContext({ vials: [vial] });
  await importCsv(context, CSV);
  expect(selectVialState(context.store.getState(), vial, '2027-01-11').remainingAmount).toBe(5);
});

test('a second import of the same file has nothing new', async () => {
  const context = await createTestContext();
  await importCsv(context, CSV);
  expect((await previewCsv(CSV, { context })).newRows).toEqual([]);
});

test('read-only mode refuses an import of measurements alone', async () => {
  const context = await createTestContext();
  await updateDeviceState(context, { entitlement: undefined });
  await expect(importCsv(context, 'Date,Weight (kg)\n2026-05-04,80')).rejects.toThrow(
    ReadOnlyError,
  );
});

test('an import is listed after a restart', async () => {
  const context = await createTestContext();
  const importId = await importCsv(context, CSV);
  const { store } = await loadContext(context.services);
  expect(selectPastImports(store.getState())).toMatchObject([
    { importId, sessionCount: 2, measurementCount: 1 },
  ]);
});

test('undo removes only the records of that import', async () => {
  const context = await createTestContext({ sessions: [buildSession({ id: 'logged' })] });
  await undoImport(context, await importCsv(context, CSV));
  const { sessions, measurements } = context.store.getState();
  expect([...sessions.records, ...measurements.records].map(({ id }) => id)).toEqual(['logged']);
});

test('undo keeps a session that was edited since', async () => {
  const context = await createTestContext();
  const importId = await importCsv(context, CSV);
  context.services.clock.advance(DAY_MS);
  const edits = context.store
    .getState()
    .sessions.records.slice(0, 1)
    .map((session) => ({ ...session, notes: 'edited' }));
  await saveSessions(context, edits);
  await undoImport(context, importId);
  expect(context.store.getState().sessions.records).toMatchObject([{ notes: 'edited' }]);
});
