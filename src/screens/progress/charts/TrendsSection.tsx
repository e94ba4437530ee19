import { memo, useDeferredValue, useMemo, useState } from 'react';

import { BelowFold } from '@/components/ui/BelowFold';
import { toOptions } from '@/components/ui/Option';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { dateToEpochDay, toEpochDay } from '@/domain/localDate';
import { getDayRange, isInRange, type RangePreset } from '@/domain/progress/chartRange';
import { createSideEffectMarkers } from '@/domain/progress/doseSeries';
import { calculateAdherence, toWeekRange } from '@/domain/progress/weeklySeries';
import { isTreatment } from '@/domain/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow, useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectPhotos } from '@/store/photoSelectors';
import {
  selectFirstRecordDay,
  selectItemOutcomes,
  selectSessionsInRange,
} from '@/store/progressSelectors';

import { AdherenceCard } from './AdherenceCard';
import { DoseCard } from './DoseCard';
import { MeasurementCard } from './MeasurementCard';
import { SessionsPerWeekCard } from './SessionsPerWeekCard';
import { StatisticsRow } from './StatisticsRow';

const RANGE_OPTIONS = toOptions<RangePreset>({
  month: '1M',
  quarter: '3M',
  halfYear: '6M',
  year: '1Y',
  all: 'All',
});

export function TrendsSection() {
  const [preset, setPreset] = useState<RangePreset>('quarter');
  // The control responds first. Years of history take longer to chart.
  const chartedPreset = useDeferredValue(preset);
  return (
    <Section title="Trends">
      <SegmentedControl
        label="Period"
        options={RANGE_OPTIONS}
        value={preset}
        onChange={setPreset}
      />
      <TrendCharts preset={chartedPreset} />
    </Section>
  );
}

const TrendCharts = memo(function TrendCharts({ preset }: { preset: RangePreset }) {
  const { formatNumber, preferences } = useFormatter();
  const tables = useTables();
  const now = useNow();
  const today = dateToEpochDay(useToday());
  const firstRecordDay = selectFirstRecordDay(tables) ?? today;
  const { firstWeekday } = preferences;

  const range = useMemo(
    () => getDayRange(preset, today, firstRecordDay),
    [preset, today, firstRecordDay],
  );
  const weekRange = useMemo(() => toWeekRange(range, firstWeekday), [range, firstWeekday]);
  const sessions = useMemo(() => selectSessionsInRange(tables, range), [tables, range]);
  const markers = useMemo(() => createSideEffectMarkers(sessions), [sessions]);
  const outcomesByRoutineId = useMemo(
    () => selectItemOutcomes(tables, weekRange, now),
    [tables, weekRange, now],
  );

  const adherence = calculateAdherence([...outcomesByRoutineId.values()].flat());
  const photos = selectPhotos(tables).filter(({ takenAt }) =>
    isInRange(toEpochDay(takenAt), range),
  );
  const statistics = [
    { label: 'Sessions', value: formatNumber(sessions.filter(isTreatment).length) },
    { label: 'Photos', value: formatNumber(photos.length) },
    { label: 'Adherence', value: adherence ? `${adherence.percent}%` : '—' },
  ];

  return (
    <>
      <StatisticsRow statistics={statistics} />
      <BelowFold>
        <DoseCard sessions={sessions} range={range} markers={markers} />
        <MeasurementCard range={range} markers={markers} />
        <SessionsPerWeekCard weekRange={weekRange} />
        <AdherenceCard outcomesByRoutineId={outcomesByRoutineId} weekRange={weekRange} />
      </BelowFold>
    </>
  );
});
