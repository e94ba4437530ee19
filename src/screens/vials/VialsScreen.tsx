import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { toOptions } from '@/components/ui/Option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { ProductList } from '@/screens/products/ProductList';
import { joinCaption } from '@/strings/createFormatter';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { selectInventory, type Inventory } from './inventory';
import { VialList } from './VialList';

const LIST_OPTIONS = toOptions({ vials: 'Vials', products: 'Products' });

function describeInventory({ inUse, sealed }: Inventory): string {
  if (inUse.length === 0) return sealed.length > 0 ? `${sealed.length} sealed` : 'Your supply';
  const reorderCount = inUse.filter(({ runway }) => runway?.needsReorder).length;
  return joinCaption(`${inUse.length} in use`, reorderCount > 0 && `${reorderCount} to reorder`);
}

export function VialsScreen() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const guardEntitlement = useEntitlementGuard();
  const tables = useTables();
  const now = useNow();
  const [listName, setListName] = useState<'vials' | 'products'>('vials');
  const inventory = useMemo(() => selectInventory(tables, now), [tables, now]);
  const products = tables.products.records;
  const showsVials = listName === 'vials';

  const addVial = () => guardEntitlement(() => navigation.navigate('VialEditor'));
  const addProduct = () => navigation.navigate('ProductEditor');

  return (
    <TabScreen
      scrollable={false}
      title={showsVials ? 'Vials' : 'Products'}
      overline={
        showsVials
          ? describeInventory(inventory)
          : formatter.formatCount(products.length, 'product')
      }
      addAction={
        showsVials
          ? { label: 'Add vial', onPress: addVial }
          : { label: 'Add product', onPress: addProduct }
      }
    >
      <SegmentedControl
        label="List"
        options={LIST_OPTIONS}
        value={listName}
        onChange={setListName}
        style={styles.listControl}
      />
      {showsVials ? (
        <VialList inventory={inventory} onAdd={addVial} />
      ) : (
        <ProductList products={products} onAdd={addProduct} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  listControl: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.xs },
});
