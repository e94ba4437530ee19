import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { addLocalDays } from '@/domain/localDate';
import { getSessionDate } from '@/domain/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import {
  listPhotos,
  MAX_REPORT_PHOTO_COUNT,
  MAX_REPORT_SESSION_COUNT,
  selectReportSessions,
  selectPeriodSessions,
  type ReportOptions,
} from '@/importExport/report/reportContents';
import type { Problem } from '@/strings/Problem';
import { SPACING } from '@/theme/tokens';

import { useStepBack } from './useStepBack';

export const DEFAULT_REPORT_DAY_COUNT = 90;

interface ReportOptionsStepProps {
  options: ReportOptions;
  problem?: Problem;
  onChange: (options: ReportOptions) => void;
  onCreate: () => unknown;
  onBack: () => void;
}

export function ReportOptionsStep({
  options,
  problem,
  onChange,
  onCreate,
  onBack,
}: ReportOptionsStepProps) {
  const { startDate, endDate, excludedTypeIds } = options;
  const { formatCount, formatNumber } = useFormatter();
  const today = useToday();
  const tables = useTables();
  useStepBack(onBack);

  const { types, sessionCount, photoCount } = useMemo(() => {
    const sessionsInRange = selectPeriodSessions(tables, options.startDate, options.endDate);
    const typeIds = new Set(sessionsInRange.map(({ treatmentTypeId }) => treatmentTypeId));
    const sessions = selectReportSessions(tables, options);
    return {
      types: tables.treatmentTypes.records.filter(({ id }) => typeIds.has(id)),
      sessionCount: sessions.length,
      photoCount: listPhotos(sessions).length,
    };
  }, [tables, options]);

  const [firstSession] = tables.sessions.records;
  const firstDate = firstSession ? getSessionDate(firstSession) : today;
  const periods = [
    {
      value: '90 days',
      label: '90 days',
      startDate: addLocalDays(today, 1 - DEFAULT_REPORT_DAY_COUNT),
    },
    { value: '1 year', label: '1 year', startDate: addLocalDays(today, 1 - 365) },
    { value: 'All', label: 'All', startDate: firstDate },
  ];
  const update = (changes: Partial<ReportOptions>) => onChange({ ...options, ...changes });
  const isTooLong = sessionCount > MAX_REPORT_SESSION_COUNT;

  function toggleType(typeId: string): void {
    const otherIds = excludedTypeIds.filter((id) => id !== typeId);
    update({
      excludedTypeIds: excludedTypeIds.includes(typeId) ? otherIds : [...otherIds, typeId],
    });
  }

  function describePhotos(): string {
    if (photoCount === 0) return 'None in these sessions';
    return photoCount > MAX_REPORT_PHOTO_COUNT
      ? `The latest ${MAX_REPORT_PHOTO_COUNT} of ${formatNumber(photoCount)}`
      : formatCount(photoCount, 'photo');
  }

  return (
    <Screen
      title="Report"
      onBack={onBack}
      footer={
        <Button
          label={
            sessionCount > 0
              ? `Create PDF of ${formatCount(sessionCount, 'session')}`
              : 'Create PDF'
          }
          disabled={sessionCount === 0 || isTooLong}
          onPress={onCreate}
        />
      }
    >
      {problem && <Banner tone="error" {...problem} />}
      <SegmentedControl
        label="Period"
        options={periods}
        value={periods.find((period) => period.startDate === startDate && endDate === today)?.value}
        onChange={(value) =>
          update({
            startDate: periods.find((period) => period.value === value)?.startDate ?? startDate,
            endDate: today,
          })
        }
      />
      <FieldRow>
        <DateField
          label="From"
          value={startDate}
          maximumDate={endDate}
          onChange={(date) => update({ startDate: date })}
        />
        <DateField
          label="To"
          value={endDate}
          minimumDate={startDate}
          onChange={(date) => update({ endDate: date })}
        />
      </FieldRow>
      {sessionCount === 0 && (
        <Banner tone="warning" message="No sessions to report. Choose other dates or treatments." />
      )}
      {isTooLong && (
        <Banner
          tone="warning"
          message={`A report holds up to ${formatCount(MAX_REPORT_SESSION_COUNT, 'session')}. Choose fewer days or treatments.`}
        />
      )}
      {types.length > 0 && (
        <Section title="Treatments">
          <View style={styles.chips}>
            {types.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                icon={excludedTypeIds.includes(id) ? undefined : 'checkmark'}
                selected={!excludedTypeIds.includes(id)}
                onPress={() => toggleType(id)}
              />
            ))}
          </View>
        </Section>
      )}
      <Section title="Also include">
        <RowGroup>
          <SwitchRow
            icon="reader-outline"
            title="Notes"
            caption="What you wrote on each session"
            value={options.includesNotes}
            onChange={(includesNotes) => update({ includesNotes })}
          />
          <SwitchRow
            icon="images-outline"
            title="Photos"
            caption={describePhotos()}
            value={options.includesPhotos && photoCount > 0}
            disabled={photoCount === 0}
            onChange={(includesPhotos) => update({ includesPhotos })}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
