import type { Timestamp } from '@/domain/records/fields';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import type { SessionInput } from '@/domain/session';

import { selectItemDetails } from './scheduleSelectors';
import type { Tables } from './tables';

/** The session that logs `item`. The prefilled form and one-tap logging both start from it. */
export function createItemSessionInput(
  tables: Tables,
  item: ScheduleItem,
  occurredAt: Timestamp,
): SessionInput {
  return { ...selectItemDetails(tables, item).sessionDefaults, occurredAt };
}
