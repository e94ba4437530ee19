import type { Session } from '@/domain/records/session';

import type { RecordIndex } from './RecordTable';
import type { Tables } from './tables';

const SESSIONS_WITH_PHOTOS: RecordIndex<Session> = (session) =>
  session.photos.length > 0 ? 'photos' : undefined;

/** Keeps its identity until a session with photos changes. */
export function selectPhotoSessions(tables: Tables): readonly Session[] {
  return tables.sessions.getGroup(SESSIONS_WITH_PHOTOS, 'photos');
}
