import { toEpochDay } from '../localDate';
import type { Session } from '../records/session';
import { isTreatment } from '../session';
import { comparePhotos, type SessionPhoto } from './photoTimeline';

export interface PhotoPair {
  earlier: SessionPhoto;
  later: SessionPhoto;
}

export function createPhotoPair(first: SessionPhoto, second: SessionPhoto): PhotoPair {
  return comparePhotos(first, second) <= 0
    ? { earlier: first, later: second }
    : { earlier: second, later: first };
}

export function countDaysApart({ earlier, later }: PhotoPair): number {
  return toEpochDay(later.takenAt) - toEpochDay(earlier.takenAt);
}

/**
 * A before photo precedes its own session and an after photo follows it, whatever the times say:
 * a form records the time at which it opened, which is earlier than the before photo taken in it.
 */
export function isTreatmentBetween(session: Session, { earlier, later }: PhotoPair): boolean {
  const compareWithPhoto = (photo: SessionPhoto) => {
    if (photo.sessionId !== session.id || photo.kind === 'checkin') {
      return session.occurredAt - photo.takenAt;
    }
    return photo.kind === 'before' ? 1 : -1;
  };
  return isTreatment(session) && compareWithPhoto(earlier) > 0 && compareWithPhoto(later) < 0;
}

interface TreatmentSummary {
  title: string;
  sessionCount: number;
  latestSession: Session;
}

/** One summary per title, the rarest first: a single treatment matters more than a daily one. */
export function summarizeTreatments(
  sortedSessions: readonly Session[],
  getTitle: (session: Session) => string,
): TreatmentSummary[] {
  const summaries = new Map<string, TreatmentSummary>();
  for (const session of sortedSessions) {
    const title = getTitle(session);
    const sessionCount = (summaries.get(title)?.sessionCount ?? 0) + 1;
    summaries.set(title, { title, sessionCount, latestSession: session });
  }
  return [...summaries.values()].sort((first, second) => first.sessionCount - second.sessionCount);
}
