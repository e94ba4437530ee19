import type { AppContext } from './AppContext';

export const removeAllHealthSamples: (context: AppContext) => Promise<void> = async () => undefined;
