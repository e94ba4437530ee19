import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { HealthSyncScreen } from '@/screens/settings/HealthSyncScreen';
import { LegalScreen } from '@/screens/settings/LegalScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { LegalDocumentName } from '@/strings/legalDocuments';

import { Stack } from '../Stack';

export type SettingsRouteParams = {
  Settings: undefined;
  HealthSync: undefined;
  Paywall: undefined;
  Legal: { documentName: LegalDocumentName };
};

export function renderSettingsRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="HealthSync" getComponent={() => HealthSyncScreen} />
      <Stack.Screen
        name="Paywall"
        getComponent={() => PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
    </Stack.Group>
  );
}

/** Separate from the group above because onboarding links to it too. */
export function renderLegalRoute() {
  return <Stack.Screen name="Legal" getComponent={() => LegalScreen} />;
}
