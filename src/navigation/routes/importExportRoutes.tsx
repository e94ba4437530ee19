import { ImportScreen } from '@/screens/importExport/ImportScreen';
import { ExportScreen } from '@/screens/importExport/ExportScreen';

import { Stack } from '../Stack';

export type ImportExportRouteParams = {
  Import: undefined;
  Export: undefined;
};

export function renderImportExportRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="Export" getComponent={() => ExportScreen} />
    </Stack.Group>
  );
}
