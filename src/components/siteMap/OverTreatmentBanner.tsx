import { Banner } from '@/components/ui/Banner';
import { toLocalDate } from '@/domain/localDate';
import type { OverTreatment } from '@/domain/map/overTreatment';
import { describeSites } from '@/domain/map/sites';
import type { Timestamp } from '@/domain/records/fields';
import { getSessionTitle } from '@/domain/session';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { describeAgeAtSession } from '@/strings/siteDescriptions';

interface OverTreatmentBannerProps {
  overTreatment: OverTreatment;
  occurredAt: Timestamp;
  /** Omits the title. */
  isCompact?: boolean;
}

export function OverTreatmentBanner({
  overTreatment,
  occurredAt,
  isCompact,
}: OverTreatmentBannerProps) {
  const { points } = overTreatment;
  const { session, ageDays, intervalDays } = overTreatment.earlierPoint;
  const type = useRecords((tables) => tables.treatmentTypes.getById(session.treatmentTypeId));
  const age = describeAgeAtSession(ageDays, toLocalDate(occurredAt) === useToday());
  const message = `${getSessionTitle(session, type)} ${age}, inside the ${intervalDays}-day interval. You can still save.`;
  if (isCompact) return <Banner tone="warning" message={message} />;
  return (
    <Banner
      tone="warning"
      title={
        points.length === 1
          ? `${describeSites(points)}: treated recently`
          : `${points.length} sites treated recently`
      }
      message={message}
    />
  );
}
