import { useState } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { DevelopmentControls } from '@dev/DevelopmentControls';

import { PanelContent } from './PanelContent';

/** A handle at the right edge of the window that opens the controls. */
export function DevelopmentPanel({ controls }: { controls: DevelopmentControls }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Development panel"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="construct-outline" size={12} color="onAccent" />
      </Pressable>
      <Modal visible={isOpen} animationType="slide" onRequestClose={close}>
        <SafeAreaProvider>
          <ThemeProvider>
            <PanelContent controls={controls} onClose={close} />
          </ThemeProvider>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 18,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: '#5D6673',
  },
});
