import { useOverlayStore, type ToastMessage } from './overlayStore';

/** Returns `showToast`. A new toast replaces the current one. */
export function useToast(): (toast: ToastMessage) => void {
  return useOverlayStore().getState().setToast;
}
