import type { Session } from '@/domain/records/session';

import type { RecordIndex } from './RecordTable';

export const SESSIONS_BY_VIAL: RecordIndex<Session> = (session) => session.vialId;
export const SESSIONS_BY_PRODUCT: RecordIndex<Session> = (session) => session.productId;
export const SESSIONS_BY_TREATMENT_TYPE: RecordIndex<Session> = (session) =>
  session.treatmentTypeId;
export const SESSIONS_BY_SCHEDULE_ITEM: RecordIndex<Session> = (session) => session.scheduleItemId;
