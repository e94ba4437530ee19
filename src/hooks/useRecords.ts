import type { Tables } from '@/store/tables';

import { useAppContext } from './useAppContext';
import { usePausableSnapshot } from './usePausableSnapshot';

/** `select` must return a stable value. Derive new arrays and objects in `useMemo`. */
export function useRecords<Selection>(select: (tables: Tables) => Selection): Selection {
  const { store } = useAppContext();
  return usePausableSnapshot(store.subscribe, () => select(store.getState()));
}

/** Renders again after every commit. */
export function useTables(): Tables {
  return useRecords((tables) => tables);
}
