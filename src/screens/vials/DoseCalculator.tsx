import { useState } from 'react';

import { DoseField } from '@/components/dose/DoseField';
import { DrawCard } from '@/components/dose/DrawCard';
import { Section } from '@/components/ui/Section';
import { createDoseEntry, resolveDose } from '@/domain/doseEntry';
import type { VialContents } from '@/domain/records/vial';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import { selectSettings } from '@/store/settings';

/** Renders nothing while `contents` has no volume, and keeps the typed dose until it has one again. */
export function DoseCalculator({ contents }: { contents: VialContents | undefined }) {
  const { decimalSeparator } = useFormatter().preferences;
  const defaultUnit = useRecords((tables) => selectSettings(tables).defaultUnit);
  const [entry, setEntry] = useState(() => createDoseEntry(undefined, defaultUnit));
  if (contents?.volumeMl === undefined) return null;

  const resolution = resolveDose(entry, contents, decimalSeparator);
  return (
    <Section
      title="Dose calculator"
      footnote="Type a dose to see its draw, or a draw to see its dose. Nothing here is logged."
    >
      <DoseField value={entry} onChange={setEntry} contents={contents} />
      {'dose' in resolution && <DrawCard contents={contents} dose={resolution.dose} />}
    </Section>
  );
}
