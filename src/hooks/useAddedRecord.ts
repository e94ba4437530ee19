import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { IdentifiedRecord } from '@/domain/records/collections';

/** Calls `onAdded` when the screen regains focus and an editor has added to `records` meanwhile. */
export function useAddedRecord(
  records: readonly IdentifiedRecord[],
  onAdded: (id: string) => void,
): void {
  const isFocused = useIsFocused();
  const knownRecords = useRef(records);
  const reportAdded = useEffectEvent(onAdded);

  useEffect(() => {
    if (!isFocused || records === knownRecords.current) return;
    const knownIds = new Set(knownRecords.current.map(({ id }) => id));
    const addedRecord = records.find(({ id }) => !knownIds.has(id));
    knownRecords.current = records;
    if (addedRecord) reportAdded(addedRecord.id);
  }, [isFocused, records]);
}
