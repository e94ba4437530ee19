/** `inactive` is the iOS app switcher or a system dialog in front of the app. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Returns the unsubscribe function. */
  subscribe(listener: (state: AppLifecycleState) => void): () => void;
  /** Restarts the JavaScript runtime. */
  reload(): Promise<void>;
}
