import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { LookupResult, SubstanceRecord } from '@/services/substanceLookup/SubstanceLookup';
import { joinCaption } from '@/strings/createFormatter';

import type { VialFormControl } from './vialForm';

type LookupState = { name: string } & (LookupResult | { status: 'pending' });

const MAX_LISTED_RECORD_COUNT = 10;

export function SubstanceLookupSection({ control }: { control: VialFormControl }) {
  const { network, substanceLookup } = useServices();
  const formatter = useFormatter();
  const { field } = useController({ control, name: 'substanceRecord' });
  const [productName, components] = useWatch({ control, name: ['productName', 'components'] });
  const [lastLookup, setLastLookup] = useState<LookupState>();
  const name = components[0]?.substance.trim() || productName.trim();
  const lookup = lastLookup?.name === name ? lastLookup : undefined;
  if (components.length > 1 && !field.value) return null;

  async function lookUpSubstance() {
    setLastLookup({ name, status: 'pending' });
    const result: LookupResult = (await network.isOnline())
      ? await substanceLookup.findByName(name)
      : { status: 'unavailable' };
    setLastLookup({ name, ...result });
    if (result.status === 'found' && result.records.length === 1) field.onChange(result.records[0]);
  }

  function getRowProps({ molecularFormula, molecularWeight, pubchemCid }: SubstanceRecord) {
    const weight = `${formatter.formatNumber(molecularWeight)} g/mol`;
    return { title: molecularFormula, caption: joinCaption(weight, `PubChem CID ${pubchemCid}`) };
  }

  if (field.value) {
    return (
      <Section title="Reference" footnote="For reference only. No dose is calculated from it.">
        <RowGroup>
          <ListRow
            icon="flask-outline"
            {...getRowProps(field.value)}
            action={
              <IconButton
                icon="close-circle"
                variant="plain"
                label="Remove reference"
                onPress={() => {
                  setLastLookup(undefined);
                  field.onChange(null);
                }}
              />
            }
          />
        </RowGroup>
      </Section>
    );
  }

  return (
    <Section
      title="Reference"
      footnote={
        name
          ? `Fills in the formula and molecular weight. Only “${name}” is sent to PubChem, a public US database.`
          : 'Enter a name above to look up its formula and molecular weight.'
      }
    >
      {lookup?.status === 'unavailable' && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="Lookup unavailable offline"
          message="You can save the vial without it and try again later."
        />
      )}
      {lookup?.status === 'not_found' && (
        <Banner
          tone="neutral"
          title="No substance matched"
          message="Check the spelling, or try the generic name."
        />
      )}
      {lookup?.status === 'found' && (
        <>
          <Banner title="Several substances matched" message="Choose the one on your label." />
          <RowGroup>
            {lookup.records.slice(0, MAX_LISTED_RECORD_COUNT).map((record) => (
              <ListRow
                key={record.pubchemCid}
                {...getRowProps(record)}
                onPress={() => field.onChange(record)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <Button
        variant="secondary"
        icon="search-outline"
        label="Send name to PubChem"
        disabled={name === ''}
        loading={lastLookup?.status === 'pending'}
        onPress={lookUpSubstance}
      />
    </Section>
  );
}
