import { useMemo } from 'react';

import { findOverTreatment } from '@/domain/map/overTreatment';
import type { SitePoint } from '@/domain/records/sitePoint';
import { useRecords } from '@/hooks/useRecords';
import { selectRecoveringPoints, type SiteContext } from '@/store/mapSelectors';

export function useOverTreatment(points: readonly SitePoint[], context: SiteContext) {
  const sessions = useRecords((tables) => tables.sessions);
  const treatmentTypes = useRecords((tables) => tables.treatmentTypes);
  const recoveringPoints = useMemo(
    () => selectRecoveringPoints({ sessions, treatmentTypes }, context),
    [sessions, treatmentTypes, context],
  );
  const overTreatment = useMemo(
    () => findOverTreatment(points, recoveringPoints),
    [points, recoveringPoints],
  );
  return { recoveringPoints, overTreatment };
}
