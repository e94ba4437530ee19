import { useMemo } from 'react';

import { ContentsCard } from '@/components/tasks/ContentsCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAction } from '@/components/ui/useAction';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectPastImports } from '@/importExport/import/importActions';
import type { Problem } from '@/strings/Problem';

import { describeCounts } from './importMessages';
import { useUndoImport } from './useUndoImport';

interface SourceStepProps {
  problem?: Problem;
  hasUnsavedNotes: boolean;
  onChooseFile: () => Promise<void>;
  onPasteNotes: () => void;
}

export function SourceStep({
  problem,
  hasUnsavedNotes,
  onChooseFile,
  onPasteNotes,
}: SourceStepProps) {
  const formatter = useFormatter();
  const today = useToday();
  const tables = useTables();
  const pastImports = useMemo(() => selectPastImports(tables), [tables]);
  const guardEntitlement = useEntitlementGuard();
  const undo = useUndoImport();
  const chooseFile = useAction(onChooseFile);
  useDiscardGuard(hasUnsavedNotes);

  return (
    <Screen
      title="Import"
      footer={
        <>
          <Button
            label="Choose a CSV file"
            icon="document-outline"
            loading={chooseFile.isPending}
            onPress={() => guardEntitlement(chooseFile.run)}
          />
          <Button
            label="Paste notes"
            icon="clipboard-outline"
            variant="secondary"
            disabled={chooseFile.isPending}
            onPress={() => guardEntitlement(onPasteNotes)}
          />
        </>
      }
    >
      {problem && <Banner tone="error" {...problem} />}
      <ContentsCard
        overline="From elsewhere"
        title="Bring your history"
        caption="You’ll see every row before anything is added, and you can undo it later."
      />
      <RowGroup>
        <ListRow
          icon="grid-outline"
          title="A spreadsheet"
          caption="Your own CSV file, or an export from Shotsy or Stipple"
        />
        <ListRow
          icon="reader-outline"
          title="Your notes"
          caption="One treatment a line, with its date"
        />
      </RowGroup>
      {pastImports.length > 0 && (
        <Section title="Earlier imports">
          <RowGroup>
            {pastImports.map(({ importId, importedAt, ...counts }) => (
              <ListRow
                key={importId}
                title={describeCounts(counts, formatter)}
                caption={formatter.formatDateTime(importedAt, today)}
                action={
                  <Button
                    label="Undo"
                    aria-label={`Undo import of ${describeCounts(counts, formatter)}`}
                    size="small"
                    variant="secondary"
                    onPress={() => undo(importId, counts)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
