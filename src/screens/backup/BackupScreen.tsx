import type { ScreenProps } from '@/navigation/routeParams';

import { BackupFlow } from './BackupFlow';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  return <BackupFlow onClose={() => navigation.goBack()} />;
}
