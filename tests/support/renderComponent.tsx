import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { ServicesContext } from '@/hooks/useServices';
import { createFakeServices } from '@dev/fakes/createFakeServices';

/** Renders a shared component with services and overlays, but without records or a navigator. */
export async function renderComponent(element: ReactElement): Promise<void> {
  const services = createFakeServices();
  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <OverlayProvider>{children}</OverlayProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  }
  render(element, { wrapper: Providers });
  // Icons render once their font has loaded.
  await act(async () => undefined);
}
