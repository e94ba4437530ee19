import { Banner } from '@/components/ui/Banner';
import { dateToEpochDay, epochDayToDate } from '@/domain/localDate';
import { getStepDose, getTitrationPhase } from '@/domain/schedule/stepProgress';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectStepSchedule } from '@/store/stepSelectors';
import { describeDose } from '@/strings/doseDescriptions';

import { type PreviewSource, usePreviewedStep } from './usePreviewedStep';

/** Phases added to a step that is already running do not begin today, which changes today's dose. */
export function CurrentPhaseNotice(source: PreviewSource) {
  const tables = useTables();
  const formatter = useFormatter();
  const today = useToday();
  const preview = usePreviewedStep(source);
  if (!preview) return null;

  const schedule = selectStepSchedule(tables, preview.routine, preview.step);
  const day = dateToEpochDay(today);
  const phase = getTitrationPhase(schedule, day);
  const dose = getStepDose(schedule, day);
  if (!phase || !dose || schedule.startDay >= day) return null;

  const firstDate = formatter.formatDate(epochDayToDate(schedule.startDay), today);
  return (
    <Banner
      title={`Today is in phase ${phase.index}: ${describeDose(dose, formatter)}`}
      message={`Phases count from this step’s first day, ${firstDate}. Paused days don’t count.`}
    />
  );
}
