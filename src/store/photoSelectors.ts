import { isTreatmentBetween, type PhotoPair } from '@/domain/progress/photoComparison';
import { listSessionPhotos, type SessionPhoto } from '@/domain/progress/photoTimeline';
import type { Session } from '@/domain/records/session';

import type { RecordIndex } from './RecordTable';
import type { Tables } from './tables';

const SESSIONS_WITH_PHOTOS: RecordIndex<Session> = (session) =>
  session.photos.length > 0 ? 'photos' : undefined;

const photosCache = new WeakMap<readonly Session[], readonly SessionPhoto[]>();

/** Keeps its identity until a session with photos changes. */
export function selectPhotoSessions(tables: Tables): readonly Session[] {
  return tables.sessions.getGroup(SESSIONS_WITH_PHOTOS, 'photos');
}

/** Every photo, oldest first. Keeps its identity until a session with photos changes. */
export function selectPhotos(tables: Tables): readonly SessionPhoto[] {
  const sessions = selectPhotoSessions(tables);
  const photos = photosCache.get(sessions) ?? listSessionPhotos(sessions);
  photosCache.set(sessions, photos);
  return photos;
}

/** Oldest first. */
export function selectTreatmentsBetween(tables: Tables, pair: PhotoPair): Session[] {
  const { earlier, later } = pair;
  const candidates = new Set([
    ...tables.sessions.getRange(earlier.takenAt, later.takenAt),
    ...[earlier, later].flatMap((photo) => tables.sessions.getById(photo.sessionId) ?? []),
  ]);
  return [...candidates]
    .filter((session) => isTreatmentBetween(session, pair))
    .sort((first, second) => first.occurredAt - second.occurredAt);
}
