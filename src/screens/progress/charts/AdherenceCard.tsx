import { useMemo, useState } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { DayRange } from '@/domain/progress/chartRange';
import {
  calculateAdherence,
  calculateWeeklyAdherence,
  type Adherence,
  type ItemOutcome,
} from '@/domain/progress/weeklySeries';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';

import { EmptyChart, ProgressCard } from '../ProgressCard';
import { SeriesPicker } from './SeriesPicker';
import { TimeChart } from './TimeChart';

interface AdherenceCardProps {
  outcomesByRoutineId: ReadonlyMap<string, readonly ItemOutcome[]>;
  weekRange: DayRange;
}

export function AdherenceCard({ outcomesByRoutineId, weekRange }: AdherenceCardProps) {
  const { formatNumber } = useFormatter();
  const routines = useRecords((tables) => tables.routines.records);
  const [selectedId, setSelectedId] = useState<string>();

  const allSeries = useMemo(
    () =>
      routines.flatMap((routine) => {
        const outcomes = outcomesByRoutineId.get(routine.id) ?? [];
        const adherence = calculateAdherence(outcomes);
        if (!adherence) return [];
        return { routine, adherence, points: calculateWeeklyAdherence(outcomes, weekRange) };
      }),
    [routines, outcomesByRoutineId, weekRange],
  );
  const series = allSeries.find(({ routine }) => routine.id === selectedId) ?? allSeries[0];
  const options = allSeries.map(({ routine, adherence }) => ({
    value: routine.id,
    label: routine.name,
    caption: `${adherence.percent}% logged`,
  }));

  const describeAdherence = ({ percent, loggedCount, skippedCount, missedCount }: Adherence) =>
    `${percent}% overall: ${formatNumber(loggedCount)} logged, ` +
    `${formatNumber(skippedCount)} skipped, ${formatNumber(missedCount)} missed`;

  return (
    <ProgressCard
      title="Adherence"
      headerRight={
        <SeriesPicker
          title="Routine"
          options={options}
          value={series?.routine.id}
          onChange={setSelectedId}
        />
      }
    >
      {series ? (
        <>
          <TimeChart
            kind="weeklyPercent"
            points={series.points}
            range={weekRange}
            axisLabel="% logged"
            summary={`Weekly adherence to ${series.routine.name}. ${describeAdherence(series.adherence)}.`}
            formatValue={(percent) => `${percent}%`}
          />
          <ProgressBar label="Overall adherence" fraction={series.adherence.percent / 100} />
          <Text variant="caption">{describeAdherence(series.adherence)}</Text>
        </>
      ) : (
        <EmptyChart
          icon="checkmark-done-outline"
          message="Nothing to count in this period. Follow a routine to see how much of it you log."
        />
      )}
    </ProgressCard>
  );
}
