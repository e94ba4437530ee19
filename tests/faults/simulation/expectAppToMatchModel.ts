import { parseItemReference } from '@/domain/reminders/calendarEvent';
import { selectItemStatus } from '@/store/scheduleSelectors';
import { selectVialState } from '@/store/vialSelectors';
import type { TestContext } from '@tests/support/createTestContext';

import { readPhotoContents } from '../readState';
import { getStatus, getToday, getUsedMcg, listOpenItems, listReminders, type Model } from './model';

/** iOS keeps 64 notifications, of which the app reserves one for the end of the queue. */
const MAX_REMINDER_COUNT = 63;

/** Ignores order. A failure lists only the differences. */
function expectSameEntries(subject: string, actual: string[], expected: string[]): void {
  const [actualSet, expectedSet] = [new Set(actual), new Set(expected)];
  expect({
    subject,
    missing: expected.filter((entry) => !actualSet.has(entry)),
    unexpected: actual.filter((entry) => !expectedSet.has(entry)),
    count: actual.length,
  }).toEqual({ subject, missing: [], unexpected: [], count: expected.length });
}

function expectBalances({ store }: TestContext, model: Model): void {
  const tables = store.getState();
  expectSameEntries(
    'balances',
    tables.vials.records.map(
      (vial) =>
        `${vial.productName} ${selectVialState(tables, vial, getToday(model)).remainingAmount}`,
    ),
    model.records.vials.map(
      ({ name, suppliedMcg }) =>
        `${name} ${Math.max(0, suppliedMcg - getUsedMcg(model, name)) / 1000}`,
    ),
  );
}

function expectItems({ store }: TestContext, model: Model): void {
  const tables = store.getState();
  expectSameEntries(
    'items',
    tables.scheduleItems.records.map(
      (item) => `${item.id} ${item.dueAt} ${selectItemStatus(tables, item, model.now)}`,
    ),
    model.records.items.map((item) => `${item.id} ${item.dueAt} ${getStatus(model, item)}`),
  );
}

async function expectNotifications({ services }: TestContext, model: Model): Promise<void> {
  const pending = await services.notifier.getPendingNotifications();
  const expected = model.notifier === 'denied' ? [] : listReminders(model);
  const actual = pending.flatMap(({ target, dueAt }) =>
    target.kind === 'scheduleItems' ? target.itemIds.map((itemId) => `${itemId} ${dueAt}`) : [],
  );
  // In a full queue, a reminder may be absent once the notice to open the app has been sent.
  const queueEnd = pending.find(({ target }) => target.kind === 'today');
  const completeUntil = (pending.length > MAX_REMINDER_COUNT && queueEnd?.dueAt) || Infinity;
  expectSameEntries(
    'pending notifications',
    actual,
    expected
      .map(({ itemId, time }) => ({ time, entry: `${itemId} ${time}` }))
      .filter(({ time, entry }) => time < completeUntil || actual.includes(entry))
      .map(({ entry }) => entry),
  );
}

async function expectNoStaleReminder({ services }: TestContext, model: Model): Promise<void> {
  const openIds = new Set(listOpenItems(model).map(({ id }) => id));
  // A snoozed item can share a reminder with the next one, which stays while either is open.
  const staleIds = (await services.notifier.getDeliveredNotifications())
    .filter(
      ({ target }) =>
        target.kind === 'scheduleItems' && !target.itemIds.some((id) => openIds.has(id)),
    )
    .map(({ id }) => id);
  expectSameEntries('delivered reminders of closed items', staleIds, []);
}

async function expectSessionsAndPhotos(context: TestContext, model: Model): Promise<void> {
  const { photoFiles } = context.services;
  const unreferencedNames = new Set(await photoFiles.listFileNames());
  const actual: string[] = [];
  for (const { id, occurredAt, photos } of context.store.getState().sessions.records) {
    const contents: string[] = [];
    for (const { filePath } of photos) {
      unreferencedNames.delete(filePath);
      contents.push(...(await readPhotoContents(photoFiles, filePath)));
    }
    actual.push(`${id} ${occurredAt} ${contents.join()}`);
  }
  expectSameEntries(
    'sessions and their photos',
    actual,
    model.records.sessions.map(
      ({ id, occurredAt, photos }) =>
        `${id} ${occurredAt} ${photos.flatMap((content) => [content, content]).join()}`,
    ),
  );

  // The app keeps a file from before a recovery, which may be the only trace of a session.
  for (const fileName of unreferencedNames) {
    const writeTime = (await photoFiles.getWriteTime(fileName)) ?? Infinity;
    if (writeTime <= (model.recoveredAt ?? -Infinity)) unreferencedNames.delete(fileName);
  }
  expectSameEntries('unreferenced photo files', [...unreferencedNames], []);
}

export async function expectAppToMatchModel(context: TestContext, model: Model): Promise<void> {
  const { calendar, health } = context.services;
  expectBalances(context, model);
  expectItems(context, model);
  await expectSessionsAndPhotos(context, model);
  if (model.notifier !== 'failing') await expectNotifications(context, model);
  if (model.notifier === 'granted') await expectNoStaleReminder(context, model);
  expectSameEntries(
    'calendar events',
    calendar.getAllEvents().map(({ notes, startAt }) => `${parseItemReference(notes)} ${startAt}`),
    model.calendarEvents,
  );
  expectSameEntries(
    'health samples',
    health
      .getSamples()
      .map((sample) => `${sample.id} ${sample.startAt} ${'amount' in sample ? sample.amount : ''}`),
    model.healthSamples,
  );
}
