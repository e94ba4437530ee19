import { useMemo } from 'react';

import { createMeasurementSeries } from '@/domain/progress/measurementSeries';
import { useRecords } from '@/hooks/useRecords';
import { selectSettings } from '@/store/settings';

export function useMeasurementSeries() {
  const measurements = useRecords((tables) => tables.measurements.records);
  const weightUnit = useRecords((tables) => selectSettings(tables).weightUnit);
  const allSeries = useMemo(
    () => createMeasurementSeries(measurements, weightUnit),
    [measurements, weightUnit],
  );
  return { allSeries, weightUnit };
}
