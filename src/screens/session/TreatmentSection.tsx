import { useState } from 'react';

import { ProductPickerSheet } from '@/components/pickers/ProductPickerSheet';
import { TreatmentTypePickerSheet } from '@/components/pickers/TreatmentTypePickerSheet';
import { VialPickerSheet } from '@/components/pickers/VialPickerSheet';
import { TreatmentIcon } from '@/components/TreatmentIcon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatusChip } from '@/components/ui/StatusChip';
import { CATEGORY_FIELDS } from '@/domain/categoryFields';
import { toLocalDate } from '@/domain/localDate';
import type { Vial } from '@/domain/records/vial';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useRecords';
import { selectVialState } from '@/store/vialSelectors';
import { joinCaption } from '@/strings/createFormatter';
import { describeVialStrength } from '@/strings/vialDescriptions';

import { getTypeUpdate, getVialUpdate } from './sessionFormEdits';
import type { SessionForm } from './useSessionForm';

export function TreatmentSection({ form }: { form: SessionForm }) {
  const { values, type, sessionDose, setValues } = form;
  const [openPicker, setOpenPicker] = useState<'type' | 'vial' | 'product'>();
  const closePicker = () => setOpenPicker(undefined);
  const tables = useTables();
  const product = tables.products.getById(values.productId);
  const date = toLocalDate(values.occurredAt);

  function selectType(typeId: string) {
    const nextType = tables.treatmentTypes.getById(typeId);
    if (nextType) setValues(getTypeUpdate(form, nextType, tables));
  }

  function selectProduct(productId = '') {
    if (productId !== values.productId) setValues({ productId, productName: '' });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          aria-label={`Treatment, ${type.name}`}
          leading={<TreatmentIcon type={type} />}
          title={type.name}
          caption={joinCaption('Treatment', !values.vialId && !product && values.productName)}
          onPress={() => setOpenPicker('type')}
        />
        {form.showsField('vial', 'vialId') && (
          <VialRow vial={sessionDose.vial} date={date} onPress={() => setOpenPicker('vial')} />
        )}
        {form.showsField('product', 'productId') && (
          <ListRow
            aria-label={`Product, ${product?.name ?? 'Choose a product'}`}
            icon="cube-outline"
            title={product?.name ?? 'Choose a product'}
            caption={product ? joinCaption(product.brand, product.category) : 'Optional'}
            onPress={() => setOpenPicker('product')}
          />
        )}
      </RowGroup>
      <TreatmentTypePickerSheet
        visible={openPicker === 'type'}
        value={type.id}
        onSelect={selectType}
        onClose={closePicker}
      />
      <VialPickerSheet
        visible={openPicker === 'vial'}
        value={sessionDose.vial?.id}
        date={date}
        defaultUnit={CATEGORY_FIELDS[type.category].defaultUnit}
        onSelect={(vialId) => setValues(getVialUpdate(form, tables.vials.getById(vialId)))}
        onClose={closePicker}
      />
      <ProductPickerSheet
        visible={openPicker === 'product'}
        value={product?.id}
        onSelect={selectProduct}
        onClose={closePicker}
      />
    </>
  );
}

function VialRow({
  vial,
  date,
  onPress,
}: {
  vial: Vial | undefined;
  date: string;
  onPress: () => void;
}) {
  const formatter = useFormatter();
  const tables = useTables();
  if (!vial) {
    return (
      <ListRow
        aria-label="Vial, Choose a vial"
        icon="vial"
        title="Choose a vial"
        caption="Optional. Adds the draw"
        onPress={onPress}
      />
    );
  }
  const { remainingAmount, isExpired } = selectVialState(tables, vial, date);
  const title = joinCaption(vial.productName, describeVialStrength(vial, formatter));
  const caption = joinCaption(
    vial.batch && `Batch ${vial.batch}`,
    `${formatter.formatDose(remainingAmount, vial.amountUnit)} left`,
  );
  return (
    <ListRow
      aria-label={`Vial, ${joinCaption(title, caption, isExpired && 'Expired')}`}
      icon="vial"
      title={title}
      caption={caption}
      trailing={isExpired && <StatusChip label="Expired" tone="error" />}
      onPress={onPress}
    />
  );
}
