import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { AppLifecycleState } from '@/services/appLifecycle/AppLifecycle';
import type { AuthenticationResult } from '@/services/deviceAuthentication/DeviceAuthentication';

import type { AppContext } from './AppContext';
import { selectDeviceState } from './settings';

const UNLOCK_PROMPT = 'Unlock Stipple';

interface AppLockState {
  isLocked: boolean;
  isForeground: boolean;
  hasFailed: boolean;
}

export interface AppLock {
  state: StoreApi<AppLockState>;
  /** Follows the app's lifecycle and prompts if locked. Returns the function that stops it. */
  start(): () => void;
  /** Prompts even while an earlier prompt is pending, since that one may never settle. */
  unlock(): Promise<void>;
  /** Every prompt goes through here, because a prompt can itself background the app. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export function createAppLock({ services, store }: AppContext): AppLock {
  const getDeviceState = () => selectDeviceState(store.getState());
  const state = createStore<AppLockState>(() => ({
    isLocked: getDeviceState().appLock === true,
    isForeground: true,
    hasFailed: false,
  }));
  let isAuthenticating = false;
  let backgroundedAt: Timestamp | undefined;
  /** Set by leaving the app and never by a prompt, so that cancelling one cannot open another. */
  let shouldPromptOnReturn = false;

  async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
    isAuthenticating = true;
    const result = await services.deviceAuthentication.authenticate(promptMessage);
    isAuthenticating = false;
    // Removing the passcode requires knowing it, and without one no prompt could ever succeed.
    if (result === 'authenticated' || result === 'unavailable') {
      backgroundedAt = undefined;
      state.setState({ isLocked: false });
    }
    return result;
  }

  async function unlock(): Promise<void> {
    state.setState({ hasFailed: false });
    const result = await authenticate(UNLOCK_PROMPT);
    state.setState({ hasFailed: result === 'failed' });
  }

  function hasLockDelayElapsed(): boolean {
    const { appLock, appLockDelayMinutes = 0 } = getDeviceState();
    if (!appLock || backgroundedAt === undefined) return false;
    const elapsedMs = services.clock.getNow() - backgroundedAt;
    // A negative value means that the clock was set back, which must not extend the delay.
    return elapsedMs < 0 || elapsedMs >= appLockDelayMinutes * MINUTE_MS;
  }

  function handleLifecycleChange(lifecycleState: AppLifecycleState): void {
    if (lifecycleState === 'background') {
      backgroundedAt ??= services.clock.getNow();
      shouldPromptOnReturn = !isAuthenticating;
    }
    if (lifecycleState !== 'active') {
      state.setState({ isForeground: false });
      return;
    }
    const isLocked = state.getState().isLocked || hasLockDelayElapsed();
    const shouldPrompt = isLocked && shouldPromptOnReturn;
    backgroundedAt = undefined;
    shouldPromptOnReturn = false;
    state.setState({ isLocked, isForeground: true });
    if (shouldPrompt) void unlock();
  }

  return {
    state,
    unlock,
    authenticate,
    start() {
      if (state.getState().isLocked) void unlock();
      return services.appLifecycle.subscribe(handleLifecycleChange);
    },
  };
}
