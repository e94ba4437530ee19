import type { LocalDate } from '@/domain/records/fields';
import type { LogEntry } from '@/store/logSelectors';

export type LogRow =
  | { kind: 'heading'; id: string; date: LocalDate }
  | (LogEntry & { isFirst: boolean; isLast: boolean });

/** Puts a heading before each day of `entries` and marks the ends of the day's card. */
export function createLogRows(entries: readonly LogEntry[]): LogRow[] {
  return entries.flatMap((entry, index): LogRow[] => {
    const { date } = entry;
    const isFirst = entries[index - 1]?.date !== date;
    const row = { ...entry, isFirst, isLast: entries[index + 1]?.date !== date };
    return isFirst ? [{ kind: 'heading', id: date, date }, row] : [row];
  });
}
