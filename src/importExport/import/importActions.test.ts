import { addLocalDays, DAY_MS } from '@/domain/localDate';
import { ReadOnlyError } from '@/store/readOnly';
import { saveSessions } from '@/store/sessionActions';
import { updateDeviceState } from '@/store/settings';
import { selectVialState } from '@/store/vialSelectors';
import { createTestContext, loadContext } from '@tests/support/createTestContext';
import { importCsv, previewCsv } from '@tests/support/importFixtures';
import { buildSession, buildVial } from '@tests/support/records';

import { TaskCancelledError, type TaskOptions } from '../TaskOptions';

import { commitImport, selectPastImports, undoImport } from './importActions';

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

describe('an import of 2,500 rows', () => {
  const ROW_COUNT = 2500;

  async function prepareImport() {
    const context = await createTestContext({ sessions: [buildSession({ id: 'logged' })] });
    const lines = Array.from(
      { length: ROW_COUNT },
      (_, index) => `${addLocalDays('2019-01-01', index)},BPC-157,1 mg`,
    );
    const preview = await previewCsv(['Date,What,Dose', ...lines].join('\n'), { context });
    return {
      context,
      sessions: preview.sessions,
      commit: (options?: TaskOptions) => commitImport(context, preview, preview.newRows, options),
      readStoredSessions: async () =>
        (await loadContext(context.services)).store.getState().sessions.records,
    };
  }

  test('stores every row beside the existing records', async () => {
    const { sessions, commit, readStoredSessions } = await prepareImport();
    await commit();
    expect(await readStoredSessions()).toEqual([...sessions, buildSession({ id: 'logged' })]);
  });

  test('reports progress that rises to 1 in steps of at most a tenth', async () => {
    const { commit } = await prepareImport();
    const fractions = [0];
    await commit({ onProgress: (fraction) => fractions.push(fraction) });

    const steps = fractions.slice(1).map((fraction, index) => fraction - (fractions[index] ?? 0));
    expect(steps.filter((step) => step < 0 || step > 0.1)).toEqual([]);
    expect(fractions.at(-1)).toBe(1);
  });

  test('stores nothing when its last record is invalid', async () => {
    const { sessions, commit, readStoredSessions } = await prepareImport();
    Object.assign(sessions.at(-1) ?? {}, { dose: -1 });

    await expect(commit()).rejects.toThrow('dose');
    expect(await readStoredSessions()).toMatchObject([{ id: 'logged' }]);
  });

  test.each([0.1, 0.7, 1])(
    'leaves the storage as it was when cancelled at progress %d',
    async (abortFraction) => {
      const { context, commit } = await prepareImport();
      const { storage } = context.services;
      const readValues = async () => storage.getValues(await storage.getKeys());
      const expectedValues = await readValues();
      const controller = new AbortController();
      const onProgress = (fraction: number) => fraction >= abortFraction && controller.abort();

      await expect(commit({ signal: controller.signal, onProgress })).rejects.toThrow(
        TaskCancelledError,
      );
      expect(await readValues()).toEqual(expectedValues);
    },
  );

  test('keeps a session that is saved while it runs', async () => {
    const { context, commit, readStoredSessions } = await prepareImport();
    let save: Promise<void> | undefined;
    const onProgress = () => {
      save ??= context.store.commit(() => ({ sessions: { put: [buildSession({ id: 'new' })] } }));
    };
    await commit({ onProgress });
    await save;

    expect(await readStoredSessions()).toHaveLength(ROW_COUNT + 2);
  });
});
