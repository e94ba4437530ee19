import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BackupRouteParams } from './routes/backupRoutes';
import type { ImportExportRouteParams } from './routes/importExportRoutes';
import type { InventoryRouteParams } from './routes/inventoryRoutes';
import type { MapRouteParams } from './routes/mapRoutes';
import type { ProgressRouteParams } from './routes/progressRoutes';
import type { ReminderRouteParams } from './routes/reminderRoutes';
import type { RoutineRouteParams } from './routes/routineRoutes';
import type { SessionRouteParams } from './routes/sessionRoutes';
import type { SettingsRouteParams } from './routes/settingsRoutes';

export type TabParams = {
  Today: undefined;
  Log: undefined;
  Map: undefined;
  Vials: undefined;
  Progress: undefined;
};

export type RootStackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & BackupRouteParams &
  ImportExportRouteParams &
  InventoryRouteParams &
  MapRouteParams &
  ProgressRouteParams &
  ReminderRouteParams &
  RoutineRouteParams &
  SessionRouteParams &
  SettingsRouteParams;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}
