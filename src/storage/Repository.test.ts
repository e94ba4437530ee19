import { EMPTY_DATASET } from '@/domain/records/collections';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { buildSession, buildVial } from '@tests/support/records';

import { loadGeneration } from './loadGeneration';
import { Repository } from './Repository';

function buildSessions(count: number) {
  return Array.from({ length: count }, (_, index) => buildSession({ id: `session-${index}` }));
}

async function openRepository(services: FakeServices): Promise<Repository> {
  return new Repository(services.storage, services.idGenerator, await loadGeneration(services));
}

async function readDataset(services: FakeServices) {
  return (await openRepository(services)).getDataset();
}

async function createRepositoryWithSessions(count: number) {
  const services = createFakeServices();
  const repository = await openRepository(services);
  await repository.replaceAll({ ...EMPTY_DATASET, sessions: buildSessions(count) });
  return { services, repository };
}

const SESSION_AND_VIAL = {
  sessions: { put: [buildSession({ id: 'new' })] },
  vials: { put: [buildVial()] },
};

test('a committed record is present after a restart', async () => {
  const services = createFakeServices();
  await (await openRepository(services)).commit({ vials: { put: [buildVial()] } });

  expect((await readDataset(services)).vials).toEqual([buildVial()]);
});

test('a removed record is absent after a restart', async () => {
  const { services, repository } = await createRepositoryWithSessions(2);
  await repository.commit({ sessions: { remove: ['session-0'] } });

  expect((await readDataset(services)).sessions.map(({ id }) => id)).toEqual(['session-1']);
});

test('an empty change writes nothing', async () => {
  const services = createFakeServices();
  await (await openRepository(services)).commit({ sessions: { remove: ['unknown'] } });

  expect(await services.storage.getKeys()).toEqual([]);
});

test.each(['new', 'session-7'])(
  'saving session %s among 5,000 writes one value below 30 KB',
  async (id) => {
    const { services, repository } = await createRepositoryWithSessions(5000);
    const setValue = jest.spyOn(services.storage, 'setValue');

    await repository.commit({ sessions: { put: [buildSession({ id, notes: 'Changed' })] } });

    expect(setValue.mock.calls.map(([, value]) => value.length < 30_000)).toEqual([true]);
  },
);

describe('when edits make the records of one partition grow', () => {
  const notes = '€'.repeat(5000);

  async function growEverySession() {
    const { services, repository } = await createRepositoryWithSessions(80);
    for (const session of buildSessions(80)) {
      await repository.commit({ sessions: { put: [{ ...session, notes }] } });
    }
    return services;
  }

  test('no value exceeds 500 KB', async () => {
    const { storage } = await growEverySession();
    const values = await storage.getValues(await storage.getKeys());

    expect(Math.max(...values.map((value) => Buffer.byteLength(value ?? '')))).toBeLessThan(
      500_000,
    );
  });

  test('every edit is stored', async () => {
    const { sessions } = await readDataset(await growEverySession());

    expect(sessions.filter((session) => session.notes === notes)).toHaveLength(80);
  });
});

test('a failed write does not reach the storage with the next commit', async () => {
  const { services, repository } = await createRepositoryWithSessions(0);
  services.storage.setFailure('write');
  await expect(
    repository.commit({ sessions: { put: [buildSession({ id: 'failed' })] } }),
  ).rejects.toThrow();
  services.storage.setFailure();
  await repository.commit({ sessions: { put: [buildSession({ id: 'saved' })] } });

  expect((await readDataset(services)).sessions.map(({ id }) => id)).toEqual(['saved']);
});

test('a change to two collections is whole after termination between its partitions', async () => {
  const { services, repository } = await createRepositoryWithSessions(0);
  services.storage.failWhen((_, [key]) => key?.includes('.sessions.') === true);
  await repository.commit(SESSION_AND_VIAL);
  services.storage.setFailure();

  expect(await readDataset(services)).toMatchObject({
    sessions: [{ id: 'new' }],
    vials: [{ id: 'vial-1' }],
  });
});

test('an unfinished journal does not undo a later change', async () => {
  const { services, repository } = await createRepositoryWithSessions(0);
  services.storage.failWhen((_, [key]) => key?.includes('.sessions.') === true);
  await repository.commit(SESSION_AND_VIAL);
  services.storage.setFailure();
  await (await openRepository(services)).commit({ sessions: { remove: ['new'] } });

  expect((await readDataset(services)).sessions).toEqual([]);
});

test('a replayed journal gives the partitions that the snapshot may already hold', async () => {
  const { services, repository } = await createRepositoryWithSessions(0);
  const notes = 'x'.repeat(5000);
  await repository.commit({
    sessions: { put: buildSessions(5).map((session) => ({ ...session, notes })) },
  });
  services.storage.failWhen((_, [key]) => key?.endsWith('.sessions.1') === true);
  await repository.commit({
    sessions: { remove: ['session-0'], put: [buildSession({ id: 'new' })] },
    vials: { put: [buildVial()] },
  });
  services.storage.setFailure();

  expect((await openRepository(services)).getGeneration()).toEqual(repository.getGeneration());
});

test('a change too large for a journal applies its edits and removals', async () => {
  const { services, repository } = await createRepositoryWithSessions(3);
  const sessions = buildSessions(2500).map((session) => ({ ...session, notes: 'Changed' }));
  await repository.commit({ sessions: { put: sessions, remove: ['session-0'] } });

  expect((await readDataset(services)).sessions).toEqual(sessions.slice(1));
});

test('replaceAll keeps the old records when the manifest cannot be switched', async () => {
  const { services, repository } = await createRepositoryWithSessions(3);
  services.storage.failWhen((operation, [key]) => operation === 'write' && key === 'manifest');
  await expect(repository.replaceAll({ ...EMPTY_DATASET, vials: [buildVial()] })).rejects.toThrow();

  expect(await readDataset(services)).toEqual({ ...EMPTY_DATASET, sessions: buildSessions(3) });
});

test('a save survives a manifest write that was stored but reported as failed', async () => {
  const { services, repository } = await createRepositoryWithSessions(1);
  const { setValue } = services.storage;
  jest.spyOn(services.storage, 'setValue').mockImplementationOnce(async (key, value) => {
    await setValue(key, value);
    throw new Error('Reported after the write');
  });
  await expect(repository.replaceAll(EMPTY_DATASET)).rejects.toThrow();
  await repository.commit({ vials: { put: [buildVial()] } });

  expect(await readDataset(services)).toMatchObject({
    sessions: [{ id: 'session-0' }],
    vials: [{ id: 'vial-1' }],
  });
});

test('replaceAll deletes the keys of the old generation', async () => {
  const { services, repository } = await createRepositoryWithSessions(3);
  await repository.replaceAll(EMPTY_DATASET);

  expect(await services.storage.getKeys()).toEqual(['manifest']);
});
