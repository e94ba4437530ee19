import { useMemo } from 'react';

import { toTimestamp } from '@/domain/localDate';
import type { SitePoint } from '@/domain/records/sitePoint';
import { selectLeastRecentSite } from '@/store/mapSelectors';
import { describeLeastRecentSite } from '@/strings/siteDescriptions';

import { useToday } from './useNow';
import { useRecords } from './useRecords';

interface LeastRecentSite {
  point: SitePoint;
  /** "Least recent site: left thigh, 21 days". */
  description: string;
}

/** Undefined until the treatment has been used on more than one site. */
export function useLeastRecentSite(
  treatmentTypeId: string | undefined,
): LeastRecentSite | undefined {
  const sessions = useRecords((tables) => tables.sessions);
  const today = useToday();
  return useMemo(() => {
    const occurredAt = toTimestamp(today);
    const site = selectLeastRecentSite(sessions, { treatmentTypeId, occurredAt });
    return site && { point: site.point, description: describeLeastRecentSite(site) };
  }, [sessions, treatmentTypeId, today]);
}
