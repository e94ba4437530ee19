import { Section } from '@/components/ui/Section';
import { HEALTH_BEHAVIORS } from '@dev/fakes/createFakeHealth';

import { ActionControls, ChoiceControl, type SectionProps } from '../PanelControls';

export function HealthSection({ fakes: { health, clock, idGenerator } }: SectionProps) {
  return (
    <Section title="Health" footnote={`Written samples: ${health.getSamples().length}`}>
      <ChoiceControl
        label="Access"
        values={HEALTH_BEHAVIORS}
        getValue={health.getBehavior}
        setValue={health.setBehavior}
      />
      <ActionControls
        actions={{
          'Add a weight from a scale': () =>
            health.addExternalWeight({
              sampleId: idGenerator.createId(),
              measuredAt: clock.getNow(),
              kilograms: 72.4,
            }),
          'Ask for the privacy policy': health.requestPrivacyPolicy,
        }}
      />
    </Section>
  );
}
