import type { Appearance } from '@/domain/records/settings';

export interface NativeAppearance {
  /** Themes what the system draws for the app: pickers, dialogs, the share sheet and system bars. */
  setAppearance(appearance: Appearance): void;
}
