import { Banner } from '@/components/ui/Banner';
import { toLocalDate } from '@/domain/localDate';
import type { OverTreatment } from '@/domain/map/overTreatment';
import { describeSites } from '@/domain/map/sites';
import type { Timestamp } from '@/domain/records/fields';
import { getSessionTitle } from '@/domain/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { describeAge } from '@/strings/siteDescriptions';

interface OverTreatmentBannerProps {
  overTreatment: OverTreatment;
  occurredAt: Timestamp;
}

export function OverTreatmentBanner({ overTreatment, occurredAt }: OverTreatmentBannerProps) {
  const { session, ageDays, intervalDays } = overTreatment.earlierPoint;
  const { formatCount } = useFormatter();
  const type = useRecords((tables) => tables.treatmentTypes.getById(session.treatmentTypeId));
  const isToday = toLocalDate(occurredAt) === useToday();
  const earlierAge = ageDays === 0 ? 'on the same day' : `${formatCount(ageDays, 'day')} earlier`;
  const age = isToday ? describeAge(ageDays) : earlierAge;
  return (
    <Banner
      tone="warning"
      title={`${describeSites(overTreatment.points, 1)}: treated recently`}
      message={`${getSessionTitle(session, type)} ${age}, inside the ${intervalDays}-day interval. You can still save.`}
    />
  );
}
