import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentsCard } from '@/components/tasks/ContentsCard';
import { ProgressStep } from '@/components/tasks/ProgressStep';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/components/ui/useAction';
import type { TreatmentCategory } from '@/domain/records/treatmentType';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { countRecords } from '@/importExport/import/importActions';
import type { AcceptedRow, ImportPreview, RejectedRow } from '@/importExport/import/planImport';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { describeCounts } from './importMessages';
import { PreviewRow } from './PreviewRow';
import { useStepBack } from './useStepBack';

const LISTS = [
  { name: 'newRows', label: 'New' },
  { name: 'duplicateRows', label: 'Duplicates' },
  { name: 'rejectedRows', label: 'Skipped' },
] as const;

/** People who inject these often write down the syringe marks as "units". */
const SYRINGE_DOSED_CATEGORIES: readonly TreatmentCategory[] = ['peptide', 'glp1', 'trt'];

function mayBeSyringeUnits({ record }: AcceptedRow): boolean {
  return (
    record.kind === 'session' &&
    record.session.doseUnit === 'units' &&
    SYRINGE_DOSED_CATEGORIES.includes(record.type.category)
  );
}

interface ImportPreviewStepProps {
  preview: ImportPreview;
  rowNoun: 'Row' | 'Line';
  importPercent: number;
  onImport: (rows: readonly AcceptedRow[]) => Promise<void>;
  onCancelImport: () => void;
  onBack: () => void;
}

/** Also shows the import's progress, so that a failure or a cancel returns to the same choices. */
export function ImportPreviewStep({
  preview,
  rowNoun,
  importPercent,
  onImport,
  onCancelImport,
  onBack,
}: ImportPreviewStepProps) {
  const formatter = useFormatter();
  const guardEntitlement = useEntitlementGuard();
  const lists = LISTS.filter(({ name }) => preview[name].length > 0);
  const [listName, setListName] = useState(lists[0]?.name ?? 'newRows');
  const [includesDuplicates, setIncludesDuplicates] = useState(false);
  const importRows = useAction(
    onImport,
    'Nothing was imported. Check that your phone has free space, then try again.',
  );
  useStepBack(onBack, !importRows.isPending);

  const { chosenRows, counts, hasSyringeUnits } = useMemo(() => {
    const rows = includesDuplicates
      ? preview.newRows.concat(preview.duplicateRows)
      : preview.newRows;
    return {
      chosenRows: rows,
      counts: countRecords(rows),
      hasSyringeUnits: rows.some(mayBeSyringeUnits),
    };
  }, [preview, includesDuplicates]);
  const items: readonly (AcceptedRow | RejectedRow)[] = preview[listName];
  const isEmpty = chosenRows.length === 0;

  if (importRows.isPending) {
    return (
      <ProgressStep
        screenTitle="Import"
        title="Importing"
        message="Everything is added together at the very end. If you cancel, nothing is."
        percent={importPercent}
        onCancel={onCancelImport}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {importRows.error && <Banner tone="error" message={importRows.error} />}
      <ContentsCard
        overline={isEmpty ? 'Preview' : 'Ready to import'}
        title={isEmpty ? 'Nothing new to import' : describeCounts(counts, formatter)}
        caption={
          isEmpty
            ? 'The reasons are listed below. Go back to change how it’s read.'
            : 'Check the dates and doses. Imported history takes nothing from your vials.'
        }
      />
      {hasSyringeUnits && (
        <Banner
          tone="warning"
          title="Some doses are in “units”"
          message="They’re kept as written. If they are syringe marks, they aren’t converted to mg."
        />
      )}
      <View role="radiogroup" aria-label="Rows to show" style={styles.chips}>
        {lists.map(({ name, label }) => (
          <Chip
            key={name}
            role="radio"
            label={`${label} · ${formatter.formatNumber(preview[name].length)}`}
            icon={name === 'rejectedRows' ? 'alert-circle-outline' : undefined}
            selected={name === listName}
            onPress={() => setListName(name)}
          />
        ))}
      </View>
      {listName === 'duplicateRows' && (
        <RowGroup>
          <SwitchRow
            title="Import duplicates too"
            caption="Only if they’re separate doses"
            value={includesDuplicates}
            onChange={setIncludesDuplicates}
          />
        </RowGroup>
      )}
    </View>
  );

  return (
    <Screen
      title="Preview"
      scrollable={false}
      footer={
        <Button
          label={
            isEmpty ? 'Import' : `Import ${formatter.formatCount(chosenRows.length, 'record')}`
          }
          disabled={isEmpty}
          onPress={() => guardEntitlement(() => importRows.run(chosenRows))}
        />
      }
    >
      <FlashList
        data={items}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            <PreviewRow item={item} rowNoun={rowNoun} />
          </RowGroupItem>
        )}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
    gap: SPACING.lg,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  list: { paddingBottom: SPACING.xxl },
});
