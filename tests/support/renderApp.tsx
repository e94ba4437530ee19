import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import type { Dataset } from '@/domain/records/collections';
import type { Tables } from '@/store/tables';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { seedRecords } from '@dev/sampleData/seedRecords';

import { loadContext } from './createTestContext';

interface RenderAppOptions {
  /** Stored before launch, for a subscribed user who has finished onboarding. */
  records?: Partial<Dataset>;
  /** Fakes that the test has already configured. */
  services?: FakeServices;
  /** False launches on whatever `services` has stored: by default, a fresh install. */
  shouldSeed?: boolean;
}

export interface RenderedApp {
  services: FakeServices;
  /** Unmounts the app and launches it again on the same fakes. */
  restart(): Promise<void>;
  /** What a restart would load. */
  readStoredTables(): Promise<Tables>;
}

/** Enough macrotasks for a commit, the reconcilers that it triggers and their own commits. */
const FLUSH_TASK_COUNT = 8;
const TAB_TRANSITION_MS = 50;

/** Runs `action` on a fake, such as moving the clock, and lets the app finish reacting to it. */
export async function flushAsyncWork(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
  });
  for (let taskIndex = 0; taskIndex < FLUSH_TASK_COUNT; taskIndex += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  }
}

/** The tab navigator updates its state on a timer after it mounts or switches tabs. */
export function waitForTabTransition(): Promise<void> {
  return flushAsyncWork(() => new Promise((resolve) => setTimeout(resolve, TAB_TRANSITION_MS)));
}

async function launchApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await waitFor(() => expect(screen.queryByLabelText('Opening Stipple')).toBeNull());
  await waitForTabTransition();
}

export async function renderApp({
  records,
  services = createFakeServices(),
  shouldSeed = true,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  if (shouldSeed) await seedRecords(services, records);
  await launchApp(services);
  return {
    services,
    async restart() {
      screen.unmount();
      await launchApp(services);
    },
    readStoredTables: async () => (await loadContext(services)).store.getState(),
  };
}
