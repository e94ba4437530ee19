import { useMemo } from 'react';

import { getValueExtent, type DayRange } from '@/domain/progress/chartRange';
import { countPerWeek } from '@/domain/progress/weeklySeries';
import { getSessionDay, isTreatment } from '@/domain/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useRecords';
import { selectSessionsInRange } from '@/store/progressSelectors';

import { EmptyChart, ProgressCard } from '../ProgressCard';
import { TimeChart } from './TimeChart';

export function SessionsPerWeekCard({ weekRange }: { weekRange: DayRange }) {
  const formatter = useFormatter();
  const tables = useTables();
  const points = useMemo(() => {
    const treatments = selectSessionsInRange(tables, weekRange).filter(isTreatment);
    return countPerWeek(treatments.map(getSessionDay), weekRange);
  }, [tables, weekRange]);

  const sessionCount = points.reduce((sum, point) => sum + point.value, 0);
  const formatValue = (value: number) => formatter.formatCount(value, 'session');
  const summary =
    `Sessions per week: ${formatValue(sessionCount)} in ${formatter.formatCount(points.length, 'week')}, ` +
    `at most ${getValueExtent(points)?.max} in one week.`;

  return (
    <ProgressCard title="Sessions per week">
      {sessionCount > 0 ? (
        <TimeChart
          kind="weeklyCount"
          points={points}
          range={weekRange}
          axisLabel="sessions"
          summary={summary}
          formatValue={formatValue}
        />
      ) : (
        <EmptyChart
          icon="bar-chart-outline"
          message="No sessions in this period. Log one to start the count."
        />
      )}
    </ProgressCard>
  );
}
