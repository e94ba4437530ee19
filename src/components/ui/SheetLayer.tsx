import type BottomSheet from '@gorhom/bottom-sheet';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useOverlayStore, type SheetEntry } from './overlayStore';
import { SheetPanel, TRANSITION } from './SheetPanel';
import { useAndroidBack } from './useAndroidBack';

interface SheetLayerProps {
  sheet: SheetEntry;
  isTop: boolean;
}

/** One sheet of the overlay store, from its opening to its removal. */
export const SheetLayer = memo(function SheetLayer({ sheet, isTop }: SheetLayerProps) {
  const { id, status, ...content } = sheet;
  const { title, onClose } = content;
  const store = useOverlayStore();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);

  useAndroidBack(isTop, () => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (status !== 'closing') return;
    sheetRef.current?.close();
    // The library reports no close for a sheet that it has not yet measured, so a timer removes it.
    const timer = setTimeout(() => store.getState().removeSheet(id), TRANSITION.duration);
    return () => clearTimeout(timer);
  }, [id, status, store]);

  // The owner may answer `onClose` by keeping the sheet, for example to ask about unsaved input.
  useEffect(() => {
    if (swipeCount > 0 && status === 'open') sheetRef.current?.expand();
  }, [swipeCount, status]);

  const handleSwipeClose = useCallback(() => {
    if (store.getState().sheets.find((other) => other.id === id)?.status !== 'open') return;
    Keyboard.dismiss();
    onClose();
    setSwipeCount((count) => count + 1);
  }, [store, id, onClose]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles[status]]}
    >
      <SheetPanel ref={sheetRef} onSwipeClose={handleSwipeClose} {...content} />
    </View>
  );
});

const styles = StyleSheet.create({
  open: {},
  // Below the screens, because the library's views turn pointer events back on for themselves.
  suspended: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
  closing: { pointerEvents: 'none' },
});
