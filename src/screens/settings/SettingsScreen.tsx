import { ReminderSettingsSection } from '@/components/reminders/ReminderSettingsSection';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/navigation/routeParams';
import { LEGAL_DOCUMENTS } from '@/strings/legalDocuments';

import { version } from '../../../package.json';
import { DataSettingsSection } from '../backup/DataSettingsSection';
import { HealthSection } from './HealthSection';
import { LEGAL_ICONS } from './LegalScreen';
import { PreferenceSections } from './PreferenceSections';
import { SubscriptionCard } from './SubscriptionCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Screen title="Settings">
      <SubscriptionCard />
      <Section title="Treatments">
        <RowGroup>
          <ListRow
            icon="repeat-outline"
            title="Routines"
            caption="Schedules and protocols"
            onPress={() => navigation.navigate('Routines')}
          />
          <ListRow
            icon="syringe"
            title="Treatment types"
            caption="Names and over-treatment intervals"
            onPress={() => navigation.navigate('TreatmentTypes')}
          />
        </RowGroup>
      </Section>
      <PreferenceSections />
      <ReminderSettingsSection />
      <HealthSection />
      <DataSettingsSection />
      <Section title="About" footnote={`Stipple ${version}`}>
        <RowGroup>
          {(['notice', 'privacy', 'terms'] as const).map((documentName) => (
            <ListRow
              key={documentName}
              icon={LEGAL_ICONS[documentName]}
              title={LEGAL_DOCUMENTS[documentName].title}
              onPress={() => navigation.navigate('Legal', { documentName })}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
