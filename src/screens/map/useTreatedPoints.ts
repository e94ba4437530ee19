import { useMemo } from 'react';

import { toTimestamp } from '@/domain/localDate';
import type { TreatedPoint } from '@/domain/map/treatedPoints';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { selectTreatedPoints, type MapFilters } from '@/store/mapSelectors';

export function useTreatedPoints(filters: MapFilters): TreatedPoint[] {
  const sessions = useRecords((tables) => tables.sessions);
  const today = useToday();
  return useMemo(
    () => selectTreatedPoints(sessions, filters, toTimestamp(today)),
    [sessions, filters, today],
  );
}
