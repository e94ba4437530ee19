export interface PickerSheetProps<Value> {
  visible: boolean;
  /** The ID of the chosen record. */
  value: string | undefined;
  /** Called after `onClose`. */
  onSelect: (value: Value) => unknown;
  onClose: () => void;
}
