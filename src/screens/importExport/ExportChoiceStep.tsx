import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HighlightCard } from '@/components/ui/HighlightCard';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useRecords';
import type { CsvSubject } from '@/importExport/export/exportCsv';
import type { Problem } from '@/strings/Problem';
import { SPACING } from '@/theme/tokens';

const CSV_CHOICES: readonly { subject: CsvSubject; title: string; icon: IconName }[] = [
  { subject: 'sessions', title: 'Sessions', icon: 'list-outline' },
  { subject: 'vials', title: 'Vials', icon: 'vial' },
  { subject: 'measurements', title: 'Measurements', icon: 'scale-outline' },
];

interface ExportChoiceStepProps {
  problem?: Problem;
  onChooseReport: () => void;
  onChooseCsv: (subject: CsvSubject) => unknown;
}

export function ExportChoiceStep({ problem, onChooseReport, onChooseCsv }: ExportChoiceStepProps) {
  const { formatCount } = useFormatter();
  const tables = useTables();
  const hasSessions = tables.sessions.records.length > 0;

  return (
    <Screen title="Export">
      {problem && <Banner tone="error" {...problem} />}
      <HighlightCard>
        <Text variant="overline" color="onAccentContainer">
          PDF report
        </Text>
        <Text role="heading" variant="cardTitle">
          For your clinician
        </Text>
        <Text variant="caption">
          {hasSessions
            ? 'Treatments, doses, batches and treated sites for the dates you choose.'
            : 'Log or import a session, and you can make a report of it here.'}
        </Text>
        {hasSessions && (
          <Button
            label="Set up a report"
            onPress={onChooseReport}
            style={{ marginTop: SPACING.sm }}
          />
        )}
      </HighlightCard>
      <Section
        title="Spreadsheets"
        footnote="CSV files open in Excel, Numbers and Sheets. They hold no photos or routines, so use Backup to move to a new phone."
      >
        <RowGroup>
          {CSV_CHOICES.map(({ subject, title, icon }) => {
            const rowCount = tables[subject].records.length;
            return (
              <ListRow
                key={subject}
                icon={icon}
                title={title}
                caption={rowCount > 0 ? formatCount(rowCount, 'row') : 'None yet'}
                disabled={rowCount === 0}
                onPress={() => onChooseCsv(subject)}
              />
            );
          })}
        </RowGroup>
      </Section>
    </Screen>
  );
}
