import { useNavigation } from '@react-navigation/native';

import { getProductIcon } from '@/components/productCategories';
import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/Option';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useRecords } from '@/hooks/useRecords';
import { joinCaption } from '@/strings/createFormatter';

import type { PickerSheetProps } from './PickerSheetProps';
import { useSelectAddedRecord } from './useSelectAddedRecord';

export function ProductPickerSheet(props: PickerSheetProps<string | undefined>) {
  const navigation = useNavigation();
  const products = useRecords((tables) => tables.products.records);
  useSelectAddedRecord(products, props);
  if (!props.visible) return null;

  const options = products.map(({ id, name, brand, category }): Option<string | undefined> => ({
    value: id,
    label: name,
    caption: joinCaption(brand, category),
    icon: getProductIcon(category),
  }));

  return (
    <OptionSheet
      {...props}
      title="Product"
      options={[{ value: undefined, label: 'No product', icon: 'remove' }, ...options]}
      footer={
        <Button
          label="Add a product"
          variant="secondary"
          icon="add"
          onPress={() => navigation.navigate('ProductEditor')}
        />
      }
    />
  );
}
