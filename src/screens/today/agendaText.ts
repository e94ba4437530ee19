import { toLocalDate } from '@/domain/localDate';
import type { LocalDate, Timestamp } from '@/domain/records/fields';
import { getSessionDose } from '@/domain/session';
import type { AgendaEntry, AgendaStatus } from '@/store/agendaSelectors';
import { joinCaption, type Formatter } from '@/strings/createFormatter';
import { describeDose } from '@/strings/doseDescriptions';
import { AREA_LABELS } from '@/strings/labels';
import type { Tone } from '@/theme/colors';

const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

export const STATUS_CHIPS: Record<AgendaStatus, { label: string; tone: Tone }> = {
  scheduled: { label: 'Planned', tone: 'neutral' },
  due: { label: 'Due', tone: 'accent' },
  snoozed: { label: 'Snoozed', tone: 'neutral' },
  overdue: { label: 'Overdue', tone: 'warning' },
  missed: { label: 'Missed', tone: 'error' },
  skipped: { label: 'Skipped', tone: 'neutral' },
  logged: { label: 'Logged', tone: 'success' },
};

function getDayPart(timestamp: Timestamp): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(timestamp).getHours();
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'evening';
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}

export function getGreeting(now: Timestamp): string {
  return `Good ${getDayPart(now)}`;
}

/** `Due now · 08:00`, `Overdue · Yesterday, 21:00`. */
export function describeTiming(entry: AgendaEntry, now: Timestamp, formatter: Formatter): string {
  const { item, status } = entry;
  if (status === 'snoozed' && item.snoozedUntil !== undefined) {
    return `Snoozed until ${formatter.formatTime(item.snoozedUntil)}`;
  }
  const today = toLocalDate(now);
  const time =
    item.date === today
      ? formatter.formatTime(item.dueAt)
      : formatter.formatDateTime(item.dueAt, today);
  if (status !== 'due') return joinCaption(STATUS_CHIPS[status].label, time);
  return joinCaption(item.dueAt <= now ? 'Due now' : 'Due later', time);
}

/** `Night 2 of 4`, `Phase 1 of 3`. */
export function describeStepProgress({ item, details }: AgendaEntry): string {
  const { cyclePosition, titrationPhase } = details;
  const dayName = getDayPart(item.dueAt) === 'evening' ? 'Night' : 'Day';
  return joinCaption(
    cyclePosition && `${dayName} ${cyclePosition.index} of ${cyclePosition.count}`,
    titrationPhase && `Phase ${titrationPhase.index} of ${titrationPhase.count}`,
  );
}

/** An open entry shows the dose that logging it records, and a logged one the recorded dose. */
function describeAmount({ details, session, isOpen }: AgendaEntry, formatter: Formatter): string {
  const source = session ?? (isOpen ? details.sessionDefaults : undefined);
  const dose = source ? getSessionDose(source) : details.dose;
  if (dose) return describeDose(dose, formatter);
  return source?.durationMinutes ? formatter.formatMinutes(source.durationMinutes) : '';
}

/** `21:00 · Face · 10 min`. With `today`, it begins with the day. */
export function describeEntry(entry: AgendaEntry, formatter: Formatter, today?: LocalDate): string {
  const { dueAt, area } = entry.item;
  const amount = describeAmount(entry, formatter);
  if (today) return joinCaption(formatter.formatDateTime(dueAt, today), amount);
  return joinCaption(
    formatter.formatTime(dueAt),
    area !== 'systemic' && !entry.requiresForm && AREA_LABELS[area],
    amount || describeStepProgress(entry),
  );
}
