import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { toOptions } from '@/components/ui/Option';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import {
  assignColumn,
  findMappingProblem,
  type ColumnMapping,
} from '@/importExport/import/columns';
import type { CsvTable } from '@/importExport/import/parseCsv';
import type { ImportField } from '@/importExport/import/SourceRow';
import { joinCaption } from '@/strings/createFormatter';
import type { Problem } from '@/strings/Problem';

import { toExcerpt } from './importMessages';
import { useStepBack } from './useStepBack';

/** The most common fields come first. */
const FIELD_LABELS: Record<ImportField, string> = {
  date: 'Date',
  time: 'Time',
  substance: 'Name',
  dose: 'Dose',
  unit: 'Unit',
  site: 'Site',
  notes: 'Notes',
  weight: 'Weight',
  taken: 'Taken',
  treatment: 'Treatment type',
  product: 'Product',
  batch: 'Batch',
  clinic: 'Clinic',
  area: 'Area',
  route: 'Route',
  duration: 'Duration',
  needleDepth: 'Needle depth',
  sideEffects: 'Side effects',
  measurement: 'Measurement',
  value: 'Measured value',
  category: 'Category',
  doseBasis: 'Dose of',
  utcOffset: 'UTC offset',
  points: 'Map points',
};
const IGNORED_LABEL = 'Ignored';
const FIELD_OPTIONS = [{ value: undefined, label: IGNORED_LABEL }, ...toOptions(FIELD_LABELS)];

const MAPPING_PROBLEMS = {
  no_date: 'Choose the column that holds the date.',
  no_name: 'Choose the column that names the treatment, and set it to Name.',
};
const EXAMPLE_ROW_COUNT = 200;
const EXAMPLE_COUNT = 2;

interface ColumnsStepProps {
  fileName: string;
  table: CsvTable;
  mapping: ColumnMapping;
  problem?: Problem;
  onChangeMapping: (mapping: ColumnMapping) => void;
  onContinue: () => unknown;
  onBack: () => void;
}

function describeExamples({ rows }: CsvTable, columnIndex: number): string {
  const cells = rows.slice(0, EXAMPLE_ROW_COUNT).map((row) => row.cells[columnIndex]);
  return toExcerpt(joinCaption(...[...new Set(cells.filter(Boolean))].slice(0, EXAMPLE_COUNT)));
}

export function ColumnsStep(props: ColumnsStepProps) {
  const { fileName, table, mapping, problem, onChangeMapping, onContinue, onBack } = props;
  const { formatCount } = useFormatter();
  const [columnIndex, setColumnIndex] = useState(0);
  const [isChoosing, setIsChoosing] = useState(false);
  const mappingProblem = findMappingProblem(mapping);
  const headers = table.headers.map((header, index) => toExcerpt(header) || `Column ${index + 1}`);
  useStepBack(onBack);

  return (
    <Screen
      title="Check the columns"
      onBack={onBack}
      footer={<Button label="Continue" disabled={!!mappingProblem} onPress={onContinue} />}
    >
      {problem && <Banner tone="error" {...problem} />}
      <Text color="secondaryText">
        {`${fileName} has ${formatCount(table.rows.length, 'row')}. Tap a column to change how it’s read.`}
      </Text>
      {mappingProblem && <Banner tone="warning" message={MAPPING_PROBLEMS[mappingProblem]} />}
      <Section title="Columns" footnote="To keep an ignored column, set it to Notes.">
        <RowGroup>
          {headers.map((header, index) => {
            const field = mapping[index];
            const label = field ? FIELD_LABELS[field] : IGNORED_LABEL;
            return (
              <ListRow
                key={index}
                aria-label={`${header}: ${label}`}
                title={header}
                caption={describeExamples(table, index)}
                trailing={<StatusChip label={label} tone={field ? 'accent' : 'neutral'} />}
                chevron
                onPress={() => {
                  setColumnIndex(index);
                  setIsChoosing(true);
                }}
              />
            );
          })}
        </RowGroup>
      </Section>
      <OptionSheet
        visible={isChoosing}
        title={`Read “${headers[columnIndex]}” as`}
        options={FIELD_OPTIONS}
        value={mapping[columnIndex]}
        onSelect={(field) => onChangeMapping(assignColumn(mapping, columnIndex, field))}
        onClose={() => setIsChoosing(false)}
      />
    </Screen>
  );
}
