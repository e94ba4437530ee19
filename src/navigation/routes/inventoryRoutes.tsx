import type { AmountUnit } from '@/domain/records/fields';
import { VialDetailScreen } from '@/screens/vials/VialDetailScreen';
import { VialEditorScreen } from '@/screens/vials/VialEditorScreen';
import { ProductEditorScreen } from '@/screens/products/ProductEditorScreen';
import { TreatmentTypesScreen } from '@/screens/treatmentTypes/TreatmentTypesScreen';
import { TreatmentTypeEditorScreen } from '@/screens/treatmentTypes/TreatmentTypeEditorScreen';

import { Stack } from '../Stack';

export type InventoryRouteParams = {
  VialDetail: { vialId: string };
  VialEditor: { vialId?: string; copyOfVialId?: string; defaultUnit?: AmountUnit } | undefined;
  ProductEditor: { productId?: string } | undefined;
  TreatmentTypes: undefined;
  TreatmentTypeEditor: { treatmentTypeId?: string } | undefined;
};

export function renderInventoryRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="VialDetail" getComponent={() => VialDetailScreen} />
      <Stack.Screen name="VialEditor" getComponent={() => VialEditorScreen} />
      <Stack.Screen name="ProductEditor" getComponent={() => ProductEditorScreen} />
      <Stack.Screen name="TreatmentTypes" getComponent={() => TreatmentTypesScreen} />
      <Stack.Screen name="TreatmentTypeEditor" getComponent={() => TreatmentTypeEditorScreen} />
    </Stack.Group>
  );
}
