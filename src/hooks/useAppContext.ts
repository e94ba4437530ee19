import { createContext, use } from 'react';

import type { AppContext } from '@/store/AppContext';

export const LoadedAppContext = createContext<AppContext | undefined>(undefined);

/** Available once the records have loaded. */
export function useAppContext(): AppContext {
  const context = use(LoadedAppContext);
  if (!context) throw new Error('useAppContext requires a LoadedAppContext provider');
  return context;
}
