import { useState } from 'react';

import { FormSwitchRow } from '@/components/form/FormFields';
import { SitePointsField } from '@/components/siteMap/SitePointsField';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { toOptions } from '@/components/ui/Option';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { sumPointDoses } from '@/domain/map/pointDoses';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { joinCaption } from '@/strings/createFormatter';
import { AREA_LABELS } from '@/strings/labels';

import { createTotalEntry, getPointsUpdate } from './sessionFormEdits';
import { hasValue, type SessionForm } from './useSessionForm';

interface PlacementSectionProps {
  form: SessionForm;
  scheduleItem: ScheduleItem | undefined;
}

/** Where the session belongs: its area, its points on the map and its schedule item. */
export function PlacementSection({ form, scheduleItem }: PlacementSectionProps) {
  const { values, type, sessionDose, points, previous, setValues } = form;
  const { dose, storedUnit } = sessionDose;
  const formatter = useFormatter();
  const today = useToday();
  const [isAreaPickerOpen, setIsAreaPickerOpen] = useState(false);

  const pointTotal = sumPointDoses(points);
  const unconvertedTotal = pointTotal === undefined ? sumPointDoses(values.points) : undefined;
  const takesDose = sessionDose.vial !== undefined || form.showsField('dose', 'dose');

  function applyPointTotal(amount: number) {
    setValues({
      dose: createTotalEntry(form, amount),
      points,
      pointDoseUnit: storedUnit,
      isDoseAtOnePoint: points.length === 1,
    });
  }

  return (
    <>
      <RowGroup>
        {(type.usesSiteMap || hasValue(form.initialValues, 'points') || points.length > 0) && (
          <SitePointsField
            points={points}
            onChange={(nextPoints) => setValues(getPointsUpdate(form, nextPoints))}
            doseUnit={takesDose ? storedUnit : 'none'}
            treatmentTypeId={type.id}
            occurredAt={values.occurredAt}
            sessionId={previous?.id}
            area={values.area}
          />
        )}
        <ListRow
          aria-label={`Area, ${AREA_LABELS[values.area]}`}
          icon="body-outline"
          title={AREA_LABELS[values.area]}
          caption="Area"
          onPress={() => setIsAreaPickerOpen(true)}
        />
        {scheduleItem && (
          <FormSwitchRow
            control={form.control}
            name="isLinkedToSchedule"
            icon="calendar-outline"
            title="Counts as scheduled"
            caption={joinCaption(
              scheduleItem.title,
              formatter.formatDateTime(scheduleItem.dueAt, today),
            )}
          />
        )}
      </RowGroup>
      {pointTotal !== undefined && pointTotal !== dose?.amount && (
        <Banner
          tone={pointTotal > (dose?.amount ?? 0) ? 'warning' : 'accent'}
          message={`Your points add up to ${formatter.formatDose(pointTotal, storedUnit)}. The dose above is the one that is recorded.`}
          action={{ label: 'Use the points’ total', onPress: () => applyPointTotal(pointTotal) }}
        />
      )}
      {unconvertedTotal !== undefined && (
        <Banner
          tone="warning"
          message={`Your points’ doses are in ${values.pointDoseUnit}. Saving in ${storedUnit} keeps the points without their doses.`}
          action={{
            label: `I meant ${formatter.formatDose(unconvertedTotal, storedUnit)}`,
            onPress: () =>
              setValues({
                dose: createTotalEntry(form, unconvertedTotal),
                pointDoseUnit: storedUnit,
              }),
          }}
        />
      )}
      <OptionSheet
        visible={isAreaPickerOpen}
        title="Area"
        options={toOptions(AREA_LABELS)}
        value={values.area}
        onSelect={(area) => setValues({ area })}
        onClose={() => setIsAreaPickerOpen(false)}
      />
    </>
  );
}
