import { useStore } from 'zustand';

import type { Tables } from '@/store/tables';

import { useAppContext } from './useAppContext';

/** `select` must return a stable value. Derive new arrays and objects in `useMemo`. */
export function useRecords<Selection>(select: (tables: Tables) => Selection): Selection {
  return useStore(useAppContext().store, select);
}

/** Renders again after every commit. */
export function useTables(): Tables {
  return useRecords((tables) => tables);
}
