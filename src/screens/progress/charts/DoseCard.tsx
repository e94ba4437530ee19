import { useMemo, useState } from 'react';

import type { DayRange } from '@/domain/progress/chartRange';
import {
  chooseDefaultSeries,
  createDoseSeries,
  type SideEffectMarker,
} from '@/domain/progress/doseSeries';
import type { Session } from '@/domain/records/session';
import { getSessionTitle } from '@/domain/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import { joinCaption } from '@/strings/createFormatter';

import { EmptyChart, ProgressCard } from '../ProgressCard';
import { describeSeries } from './describeSeries';
import { SeriesPicker } from './SeriesPicker';
import { SideEffectLegend } from './SideEffectLegend';
import { TimeChart } from './TimeChart';

interface DoseCardProps {
  sessions: readonly Session[];
  range: DayRange;
  markers: readonly SideEffectMarker[];
}

export function DoseCard({ sessions, range, markers }: DoseCardProps) {
  const formatter = useFormatter();
  const treatmentTypes = useRecords((tables) => tables.treatmentTypes);
  const [selectedKey, setSelectedKey] = useState<string>();
  const allSeries = useMemo(
    () =>
      createDoseSeries(sessions, (session) =>
        getSessionTitle(session, treatmentTypes.getById(session.treatmentTypeId)),
      ),
    [sessions, treatmentTypes],
  );

  const series = allSeries.find(({ key }) => key === selectedKey) ?? chooseDefaultSeries(allSeries);
  const options = allSeries.map(({ key, substance, unit, points }) => ({
    value: key,
    label: substance,
    caption: joinCaption(formatter.formatCount(points.length, 'dose'), unit),
  }));
  const formatValue = (value: number) => formatter.formatDose(value, series?.unit ?? 'none');

  return (
    <ProgressCard
      title="Dose over time"
      headerRight={
        <SeriesPicker
          title="Substance"
          options={options}
          value={series?.key}
          onChange={setSelectedKey}
        />
      }
    >
      {series ? (
        <TimeChart
          kind="step"
          points={series.points}
          range={range}
          axisLabel={series.unit}
          summary={describeSeries(
            `Dose of ${series.substance}`,
            series.points,
            formatValue,
            formatter,
          )}
          formatValue={formatValue}
          markers={markers}
        />
      ) : (
        <EmptyChart
          icon="syringe"
          message="No doses in this period. Log a session with a dose to chart it."
        />
      )}
      <SideEffectLegend markers={markers} />
    </ProgressCard>
  );
}
