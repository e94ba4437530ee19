import type { ScreenProps } from '@/navigation/routeParams';

import { Paywall } from './Paywall';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  return <Paywall onClose={() => navigation.goBack()} />;
}
