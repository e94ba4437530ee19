import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';

import { Stack } from '../Stack';

export type SettingsRouteParams = {
  Settings: undefined;
  Paywall: undefined;
};

export function renderSettingsRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
    </Stack.Group>
  );
}
