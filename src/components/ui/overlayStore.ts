import { createContext, use, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

export interface SheetContent {
  title: string;
  /** Called for the close button, the backdrop, a downward swipe and Android's back button. */
  onClose: () => void;
  footer?: ReactNode;
  /** Pass false for a tall sheet whose child is a `BottomSheetFlatList`. */
  scrollable?: boolean;
  /** Pass false when the content has a vertical gesture of its own, such as a picker wheel. */
  isContentDraggable?: boolean;
  children?: ReactNode;
}

export interface SheetEntry extends SheetContent {
  id: string;
  /** `suspended` while another screen covers the sheet's screen, `closing` while it slides out. */
  status: 'open' | 'suspended' | 'closing';
}

export interface ToastMessage {
  message: string;
  tone?: 'neutral' | 'error';
  action?: { label: string; onPress: () => unknown };
}

interface OverlayState {
  /** In stacking order: the last sheet is on top. */
  sheets: readonly SheetEntry[];
  toast: ToastMessage | undefined;
  putSheet(sheet: SheetEntry): void;
  closeSheet(id: string): void;
  removeSheet(id: string): void;
  setToast(toast: ToastMessage | undefined): void;
}

export function createOverlayStore() {
  return createStore<OverlayState>((set) => ({
    sheets: [],
    toast: undefined,
    putSheet: (sheet) =>
      set(({ sheets }) => ({
        sheets: sheets.some(({ id }) => id === sheet.id)
          ? sheets.map((other) => (other.id === sheet.id ? sheet : other))
          : [...sheets, sheet],
      })),
    closeSheet: (id) =>
      set(({ sheets }) => ({
        sheets: sheets.map((sheet) => (sheet.id === id ? { ...sheet, status: 'closing' } : sheet)),
      })),
    removeSheet: (id) =>
      set(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) })),
    setToast: (toast) => set({ toast }),
  }));
}

type OverlayStore = ReturnType<typeof createOverlayStore>;

export const OverlayContext = createContext<OverlayStore | undefined>(undefined);

export function useOverlayStore(): OverlayStore {
  const store = use(OverlayContext);
  if (!store) throw new Error('useOverlayStore requires an OverlayProvider');
  return store;
}
