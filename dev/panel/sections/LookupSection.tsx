import { Section } from '@/components/ui/Section';

import { ChoiceControl, type SectionProps } from '../PanelControls';

export function LookupSection({ fakes: { substanceLookup } }: SectionProps) {
  return (
    <Section title="Substance lookup">
      <ChoiceControl
        label="Result"
        values={['found', 'several', 'not_found', 'unavailable', 'timeout'] as const}
        getValue={substanceLookup.getBehavior}
        setValue={substanceLookup.setBehavior}
      />
    </Section>
  );
}
