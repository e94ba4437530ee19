/**
 * What the app should hold, written without the app's code. Amounts are whole micrograms, a routine
 * has one step, and a wall-clock time is the string `YYYY-MM-DDTHH:mm`.
 */

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export interface ModelSession {
  id: string;
  occurredAt: number;
  kind: 'injection' | 'zinc' | 'other';
  doseMcg?: number;
  vialName?: string;
  itemId?: string;
  /** The content of each photo. */
  photos: string[];
}

export interface ModelRoutine {
  /** Also the ID of its step. */
  id: string;
  startDate: string;
  intervalDays: number;
  timeOfDay: string;
  remindersOn: boolean;
  calendarSyncOn: boolean;
  createdAt: number;
  /** The wall-clock time of the last change of `timeOfDay`. */
  changedAt: string;
  pauses: { start: string; end?: string }[];
}

export interface ModelItem {
  id: string;
  routineId: string;
  date: string;
  dueAt: number;
  skipped?: boolean;
  snoozedUntil?: number;
}

/** The part of the model that a backup holds. */
export interface ModelRecords {
  /** `suppliedMcg` is the label amount plus all corrections. */
  vials: { name: string; suppliedMcg: number }[];
  sessions: ModelSession[];
  routines: ModelRoutine[];
  items: ModelItem[];
  weights: { id: string; measuredAt: number; kilograms: number }[];
}

export interface Model {
  now: number;
  records: ModelRecords;
  backup?: { bytes: Uint8Array; records: ModelRecords };
  isCalendarSyncOn: boolean;
  isHealthSyncOn: boolean;
  entitlement: { isActive: boolean; checkedAt: number };
  recoveredAt?: number;
  notifier: 'granted' | 'denied' | 'failing';
  calendar: 'granted' | 'denied' | 'failing';
  health: 'allow' | 'deny' | 'fail';
  billing: 'subscribed' | 'expired' | 'unreachable';
  /** These two keep their last value while the app cannot write to the service. */
  calendarEvents: string[];
  healthSamples: string[];
}

export function createEmptyRecords(): ModelRecords {
  return { vials: [], sessions: [], routines: [], items: [], weights: [] };
}

export function createModel(now: number): Model {
  return {
    now,
    records: createEmptyRecords(),
    isCalendarSyncOn: false,
    isHealthSyncOn: false,
    entitlement: { isActive: true, checkedAt: now },
    notifier: 'granted',
    calendar: 'granted',
    health: 'allow',
    billing: 'subscribed',
    calendarEvents: [],
    healthSamples: [],
  };
}

export function toWallTime(instant: number): string {
  const offsetMs = new Date(instant).getTimezoneOffset() * 60_000;
  return new Date(instant - offsetMs).toISOString().slice(0, 16);
}

export function getToday({ now }: Model): string {
  return toWallTime(now).slice(0, 10);
}

function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function canCreate({ entitlement, now }: Model): boolean {
  return entitlement.isActive && Math.abs(now - entitlement.checkedAt) <= 7 * DAY_MS;
}

export function getUsedMcg({ records }: Model, vialName: string): number {
  return records.sessions
    .filter((session) => session.vialName === vialName)
    .reduce((sum, { doseMcg = 0 }) => sum + doseMcg, 0);
}

export function getStatus({ records, now }: Model, item: ModelItem) {
  if (records.sessions.some(({ itemId }) => itemId === item.id)) return 'logged';
  if (item.skipped) return 'skipped';
  return now - item.dueAt >= DAY_MS ? 'missed' : 'due';
}

export function listOpenItems(model: Model): ModelItem[] {
  return model.records.items.filter((item) => ['due', 'missed'].includes(getStatus(model, item)));
}

function findRoutine({ records }: Model, item: ModelItem): ModelRoutine | undefined {
  return records.routines.find(({ id }) => id === item.routineId);
}

function isPaused(routine: ModelRoutine, date: string): boolean {
  const wallTime = `${date}T${routine.timeOfDay}`;
  return routine.pauses.some(({ start, end }) => start <= wallTime && (!end || wallTime < end));
}

function getDueAt(routine: ModelRoutine, date: string): number {
  return new Date(`${date}T${routine.timeOfDay}`).getTime();
}

function isItemKept(model: Model, item: ModelItem): boolean {
  const status = getStatus(model, item);
  const routine = findRoutine(model, item);
  const today = getToday(model);
  if (status === 'due') {
    return (
      routine !== undefined && !isPaused(routine, item.date) && item.date <= addDays(today, 30)
    );
  }
  if (status !== 'missed' || !routine) return true;
  // An item inside a pause reopens when its session is deleted or its skip is undone.
  const isRevisable =
    item.date >= addDays(today, -7) && item.date >= routine.changedAt.slice(0, 10);
  return !(isRevisable && isPaused(routine, item.date));
}

function updateItems(model: Model): void {
  const { records, now } = model;
  records.items = records.items.filter((item) => isItemKept(model, item));
  const itemsById = new Map(records.items.map((item) => [item.id, item]));
  const lastDate = addDays(getToday(model), 30);

  for (const routine of records.routines) {
    for (
      let date = routine.startDate;
      date <= lastDate;
      date = addDays(date, routine.intervalDays)
    ) {
      const id = `${routine.id}:${date}`;
      const dueAt = getDueAt(routine, date);
      const item = itemsById.get(id);
      if (!item) {
        const isInEffect =
          `${date}T${routine.timeOfDay}` >= routine.changedAt && dueAt >= routine.createdAt;
        if (isInEffect && !isPaused(routine, date)) {
          records.items.push({ id, routineId: routine.id, date, dueAt });
        }
      } else if (dueAt !== item.dueAt && now - dueAt < DAY_MS && getStatus(model, item) === 'due') {
        Object.assign(item, { dueAt, snoozedUntil: undefined });
      }
    }
  }
}

/** The reminders that lie ahead, without the limit on pending notifications. */
export function listReminders(model: Model): { itemId: string; time: number }[] {
  return listOpenItems(model)
    .filter((item) => findRoutine(model, item)?.remindersOn)
    .map(({ id, dueAt, snoozedUntil = 0 }) => ({ itemId: id, time: Math.max(dueAt, snoozedUntil) }))
    .filter(({ time }) => time > model.now);
}

function listCalendarEvents(model: Model): string[] {
  const midnight = new Date(`${getToday(model)}T00:00`).getTime();
  return model.records.items
    .filter((item) => item.dueAt >= midnight && !item.skipped)
    .filter((item) => findRoutine(model, item)?.calendarSyncOn)
    .map((item) => `${item.id} ${item.dueAt}`);
}

function listHealthSamples({ records, now }: Model): string[] {
  return [
    ...records.sessions
      .filter(({ kind, occurredAt }) => kind === 'zinc' && occurredAt <= now)
      .map(({ id, occurredAt, doseMcg }) => `zinc:${id} ${occurredAt} ${doseMcg}`),
    ...records.weights
      .filter(({ measuredAt }) => measuredAt <= now)
      .map(({ id, measuredAt, kilograms }) => `weight:${id} ${measuredAt} ${kilograms}`),
  ];
}

/** Applies what the app does by itself while it is open. */
export function reconcileModel(model: Model): void {
  updateItems(model);
  if (model.billing !== 'unreachable') {
    model.entitlement = { isActive: model.billing === 'subscribed', checkedAt: model.now };
  }
  if (model.calendar === 'denied') model.isCalendarSyncOn = false;
  if (model.calendar === 'granted') {
    model.calendarEvents = model.isCalendarSyncOn ? listCalendarEvents(model) : [];
  }
  if (model.health === 'deny') model.isHealthSyncOn = false;
  if (model.health === 'allow' && model.isHealthSyncOn) {
    model.healthSamples = listHealthSamples(model);
  }
}
