import { getPointLabel } from '@/domain/map/sites';
import type { Area, LocalDate, Timestamp } from '@/domain/records/fields';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import type { Session } from '@/domain/records/session';
import { toSearchText, toSearchWords } from '@/domain/searchText';

import { getSessionDate } from '@/domain/session';
import type { RecordIndex } from './RecordTable';
import { selectMissedItems } from './scheduleSelectors';
import { selectItemStep } from './stepSelectors';
import type { Tables } from './tables';

export interface LogFilter {
  query?: string;
  treatmentTypeId?: string;
  area?: Area;
  /** Matches the name that a session recorded, and the current name of its product or vial. */
  productName?: string;
  vialId?: string;
}

export type LogEntry = { id: string; date: LocalDate; timestamp: Timestamp } & (
  { kind: 'session'; session: Session } | { kind: 'missed'; item: ScheduleItem }
);

interface LogPage {
  /** Newest day first, then newest first within a day. */
  entries: LogEntry[];
  hasMore: boolean;
}

/** The fields that sessions and missed items are both filtered by. */
type Filterable = Pick<
  Session,
  'treatmentTypeId' | 'area' | 'vialId' | 'productId' | 'productName' | 'substance'
>;

const SESSIONS_BY_PRODUCT_NAME: RecordIndex<Session> = (session) =>
  session.productName ?? session.substance;

/** Records are immutable, so an edited session is a new key. */
const searchTextBySession = new WeakMap<Session, string>();

function getSessionSearchText(session: Session): string {
  let text = searchTextBySession.get(session);
  if (text === undefined) {
    const { productName = '', substance = '', batch = '', clinic = '', notes, area } = session;
    const sideEffects = session.sideEffects?.join(' ') ?? '';
    const sites = session.points.map(getPointLabel).join(' ');
    text = toSearchText(
      `${productName} ${substance} ${batch} ${clinic} ${notes} ${area} ${sideEffects} ${sites}`,
    );
    searchTextBySession.set(session, text);
  }
  return text;
}

/** Builds the search text of `sessions` ahead of the first search that needs it. */
export function cacheSearchText(sessions: readonly Session[]): void {
  sessions.forEach(getSessionSearchText);
}

function matchesFields(tables: Tables, filter: LogFilter, record: Filterable): boolean {
  const { treatmentTypeId, area, vialId, productName } = filter;
  return (
    (treatmentTypeId === undefined || treatmentTypeId === record.treatmentTypeId) &&
    (area === undefined || area === record.area) &&
    (vialId === undefined || vialId === record.vialId) &&
    (productName === undefined ||
      productName === (record.productName ?? record.substance) ||
      productName === tables.products.getById(record.productId)?.name ||
      productName === tables.vials.getById(record.vialId)?.productName)
  );
}

/** For each treatment type, the query's words that the type's name does not already contain. */
function getRequiredWordsByType(tables: Tables, words: string[]): Map<string, string[]> {
  return new Map(
    tables.treatmentTypes.records.map(({ id, name }) => {
      const typeText = toSearchText(name);
      return [id, words.filter((word) => !typeText.includes(word))];
    }),
  );
}

function containsWords(text: string, words: readonly string[]): boolean {
  for (const word of words) if (!text.includes(word)) return false;
  return true;
}

/** Stops at `limit` matches, so that a short page does not read the whole history. */
function findLastMatches<Item>(
  items: readonly Item[],
  limit: number,
  isMatch: (item: Item) => boolean,
): Item[] {
  const matches: Item[] = [];
  for (let index = items.length - 1; index >= 0 && matches.length < limit; index--) {
    const item = items[index];
    if (item !== undefined && isMatch(item)) matches.push(item);
  }
  return matches;
}

function toSessionEntry(session: Session): LogEntry {
  const { id, occurredAt } = session;
  return { kind: 'session', id, date: getSessionDate(session), timestamp: occurredAt, session };
}

function toMissedEntry(item: ScheduleItem): LogEntry {
  return { kind: 'missed', id: item.id, date: item.date, timestamp: item.dueAt, item };
}

function compareDatesDescending(first: LogEntry, second: LogEntry): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? 1 : -1;
}

/** The newest `limit` sessions and missed items that match every part of `filter`. */
export function selectLogPage(
  tables: Tables,
  filter: LogFilter,
  now: Timestamp,
  limit: number,
): LogPage {
  const words = toSearchWords(filter.query ?? '');
  const wordsByType = getRequiredWordsByType(tables, words);

  // One match beyond the limit shows whether there is another page.
  const sessions = findLastMatches(tables.sessions.records, limit + 1, (session) => {
    if (!matchesFields(tables, filter, session)) return false;
    const requiredWords = wordsByType.get(session.treatmentTypeId) ?? words;
    return (
      requiredWords.length === 0 || containsWords(getSessionSearchText(session), requiredWords)
    );
  });

  const pageStartAt = sessions[limit]?.occurredAt;
  const missedItems = findLastMatches(
    selectMissedItems(tables, now, pageStartAt),
    limit + 1,
    (item) => {
      const { title, area, treatmentTypeId, productId } = item;
      const record = {
        area,
        treatmentTypeId,
        productId,
        productName: title,
        vialId: selectItemStep(tables, item)?.vialId,
      };
      return (
        matchesFields(tables, filter, record) &&
        containsWords(
          toSearchText(`${title} ${area} missed`),
          wordsByType.get(treatmentTypeId) ?? words,
        )
      );
    },
  );

  const entries = [...sessions.map(toSessionEntry), ...missedItems.map(toMissedEntry)].sort(
    (first, second) => second.timestamp - first.timestamp,
  );
  return {
    // After a flight west, a later session can fall on an earlier calendar day.
    entries: entries.slice(0, limit).sort(compareDatesDescending),
    hasMore: entries.length > limit,
  };
}

/** The names of products and vials, and the names that only sessions still carry, sorted. */
export function selectProductNames(tables: Tables): string[] {
  const names = new Set([
    ...tables.products.records.map((product) => product.name),
    ...tables.vials.records.map((vial) => vial.productName),
    ...tables.sessions.getGroups(SESSIONS_BY_PRODUCT_NAME).keys(),
  ]);
  return [...names].sort((first, second) => (first.toLowerCase() < second.toLowerCase() ? -1 : 1));
}
