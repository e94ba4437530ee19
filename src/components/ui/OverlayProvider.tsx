import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createOverlayStore, OverlayContext } from './overlayStore';
import { SheetLayer } from './SheetLayer';
import { Toast } from './Toast';

/**
 * Draws sheets and the toast above `children`. Sheet content renders here, so mount this below
 * every provider that a sheet reads.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createOverlayStore);
  const { sheets, toast } = useStore(store);
  const topSheet = sheets.filter((sheet) => sheet.status === 'open').at(-1);
  return (
    <OverlayContext value={store}>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <SheetLayer key={sheet.id} sheet={sheet} isTop={sheet === topSheet} />
      ))}
      {toast && <Toast toast={toast} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
