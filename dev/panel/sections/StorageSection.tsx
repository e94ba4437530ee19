import { Section } from '@/components/ui/Section';
import type { DevelopmentControls } from '@dev/DevelopmentControls';

import { ActionControls, ChoiceControl } from '../PanelControls';

export function StorageSection({ controls }: { controls: DevelopmentControls }) {
  const { storage } = controls.fakes;
  return (
    <Section
      title="Records"
      footnote="Loading a sample or a fresh install replaces the stored records."
    >
      <ActionControls
        actions={{
          'Load six months': () => controls.loadSample('sixMonths'),
          'Load 20,000 sessions': () => controls.loadSample('fiveYears'),
          'Fresh install': () => controls.resetToFreshInstall(),
          Restart: () => controls.restartApp(),
          'Corrupt a partition': () => controls.corruptSessions(),
          'Empty the storage': () => controls.restartApp(storage.clear),
        }}
      />
      <ChoiceControl
        label="Failing operation"
        values={['none', 'read', 'write'] as const}
        getValue={storage.getFailure}
        setValue={storage.setFailure}
      />
    </Section>
  );
}
