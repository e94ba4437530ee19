import type { IdentifiedRecord } from '@/domain/records/collections';
import { useAddedRecord } from '@/hooks/useAddedRecord';

import type { PickerSheetProps } from './PickerSheetProps';

/** Selects the record that the user adds through the open picker's footer button. */
export function useSelectAddedRecord(
  records: readonly IdentifiedRecord[],
  { visible, onClose, onSelect }: PickerSheetProps<string>,
): void {
  useAddedRecord(records, (id) => {
    if (!visible) return;
    onClose();
    onSelect(id);
  });
}
