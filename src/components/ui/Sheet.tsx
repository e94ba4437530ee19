import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useCallback, useId, useLayoutEffect, useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useOverlayStore, type SheetContent } from './overlayStore';

interface SheetProps extends SheetContent {
  visible: boolean;
}

/**
 * A bottom sheet. Its content mounts anew on each opening and renders inside `OverlayProvider`:
 * of the contexts provided below that, only the screen's navigation and route reach it.
 *
 * New props reach the content one commit late, and a native input reverts a keystroke that its
 * `value` lacks. So give an input a `defaultValue`, or hold its state inside the content.
 */
export function Sheet({ visible, ...content }: SheetProps) {
  return visible ? <SheetPortal {...content} /> : null;
}

/** Like `useIsFocused`, but also usable outside a navigator. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

function SheetPortal({ children, footer, ...content }: SheetContent) {
  const id = useId();
  const store = useOverlayStore();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const isFocused = useIsScreenFocused();

  // A layout effect updates the content in the same frame as its owner.
  useLayoutEffect(() => {
    const provideNavigation = (node: ReactNode) => (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{node}</NavigationRouteContext>
      </NavigationContext>
    );
    store.getState().putSheet({
      ...content,
      id,
      status: isFocused ? 'open' : 'suspended',
      children: provideNavigation(children),
      footer: footer ? provideNavigation(footer) : undefined,
    });
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      store.getState().closeSheet(id);
    };
  }, [id, store]);

  return null;
}
