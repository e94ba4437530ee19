import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { LocalDate } from '@/domain/records/fields';
import { useFormatter } from '@/hooks/useFormatter';
import type { Formatter } from '@/strings/createFormatter';

import type { InventoryEntry } from './inventory';

function listFacts({ vial, state }: InventoryEntry, formatter: Formatter) {
  const formatDate = (date?: LocalDate) => date && formatter.formatDate(date);
  const formatDays = (count?: number) => count !== undefined && formatter.formatCount(count, 'day');
  const components = (vial.components ?? [vial]).map(
    ({ substance, amount }) => [substance, formatter.formatDose(amount, vial.amountUnit)] as const,
  );
  const facts = [
    ...components,
    ['Diluent', formatter.formatDose(vial.diluentMl, 'mL')],
    ['Fill volume', formatter.formatDose(vial.fillVolumeMl, 'mL')],
    ['Mixed on', formatDate(vial.reconstitutedAt)],
    ['Discard after', formatDate(state.discardDate) ?? formatDays(vial.discardAfterDays)],
    ['Expiry', formatDate(vial.expiry)],
    ['Vendor', vial.vendor],
    ['Batch', vial.batch],
    ['Reorder at', `${formatDays(vial.reorderDays)} left`],
    ['Formula', vial.molecularFormula],
    [
      'Molecular weight',
      vial.molecularWeight && `${formatter.formatNumber(vial.molecularWeight)} g/mol`,
    ],
    ['PubChem CID', vial.pubchemCid?.toString()],
    ['Notes', vial.notes],
  ] as const;
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function VialFacts(entry: InventoryEntry) {
  const formatter = useFormatter();
  return (
    <Section title="Details">
      <RowGroup>
        {listFacts(entry, formatter).map(({ label, value }, index) => (
          <FactRow key={index} label={label} value={value} />
        ))}
      </RowGroup>
    </Section>
  );
}
