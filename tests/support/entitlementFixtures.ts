import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import type { StoreAccount } from '@dev/fakes/createFakeEntitlementService';

export function createServicesWithAccount(account: StoreAccount): FakeServices {
  const services = createFakeServices();
  services.entitlement.setAccount(account);
  return services;
}

export function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Full access' });
}
