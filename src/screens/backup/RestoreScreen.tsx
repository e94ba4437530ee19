import type { ScreenProps } from '@/navigation/routeParams';

import { RestoreFlow } from './RestoreFlow';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  return <RestoreFlow onClose={() => navigation.goBack()} />;
}
