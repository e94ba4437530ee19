import { Section } from '@/components/ui/Section';

import { ActionControls, ChoiceControl, type SectionProps } from '../PanelControls';

export function BackupSection({ fakes }: SectionProps) {
  const { deviceAuthentication, fileExchange } = fakes;
  return (
    <Section
      title="Backup and app lock"
      footnote="The disk controls apply to the browser preview. A phone uses its real files."
    >
      <ChoiceControl
        label="Device authentication"
        values={['authenticated', 'cancelled', 'failed', 'unavailable'] as const}
        getValue={deviceAuthentication.getResult}
        setValue={deviceAuthentication.setResult}
      />
      <ActionControls
        actions={{
          'Fill the disk': () => fileExchange.setCapacityBytes(0),
          'Free the disk': () => fileExchange.setCapacityBytes(Infinity),
        }}
      />
    </Section>
  );
}
