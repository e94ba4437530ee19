import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { cacheSearchText } from '@/store/logSelectors';

const BATCH_SIZE = 1000;
const BATCH_INTERVAL_MS = 50;

/** Builds the search text in small batches, so that no keystroke has to build all of it. */
export function useSearchPreparation(): void {
  const { store } = useAppContext();
  useFocusEffect(
    useCallback(() => {
      const sessions = store.getState().sessions.records;
      let startIndex = 0;
      const timer = setInterval(() => {
        cacheSearchText(sessions.slice(startIndex, startIndex + BATCH_SIZE));
        startIndex += BATCH_SIZE;
        if (startIndex >= sessions.length) clearInterval(timer);
      }, BATCH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [store]),
  );
}
