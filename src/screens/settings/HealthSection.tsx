import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/components/ui/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useRecords } from '@/hooks/useRecords';
import { setHealthSync } from '@/store/healthActions';
import { selectIsHealthSyncOn } from '@/store/healthSelectors';
import { selectDeviceState } from '@/store/settings';

import { useOpenHealthSettings } from './useOpenHealthSettings';

export function HealthSection() {
  const context = useAppContext();
  const navigation = useNavigation();
  const { appName } = context.services.health;
  const isOn = useRecords(selectIsHealthSyncOn);
  const problem = useRecords((tables) => selectDeviceState(tables).healthSyncProblem);
  const openHealthSettings = useOpenHealthSettings();
  const toggle = useAction(
    (value: boolean) => setHealthSync(context, value),
    'Couldn’t change health sync. Try again.',
  );

  return (
    <Section title="Health">
      <RowGroup>
        <SwitchRow
          icon="heart-outline"
          title={`Sync with ${appName}`}
          caption="Weight, supplement nutrients and mindful minutes"
          value={isOn}
          onChange={toggle.run}
        />
        <ListRow
          icon="swap-horizontal-outline"
          title="What syncs"
          onPress={() => navigation.navigate('HealthSync')}
        />
      </RowGroup>
      {problem === 'denied' && (
        <Banner
          tone="warning"
          title="Health access is off"
          message={`Allow Stipple to write at least one type in ${appName}, then turn sync on again.`}
          action={{ label: `Open ${appName}`, onPress: openHealthSettings }}
        />
      )}
      {problem === 'unavailable' && (
        <Banner
          tone="warning"
          title={`${appName} isn’t available`}
          message="Install or update it if this phone supports it, then turn sync on again."
        />
      )}
    </Section>
  );
}
