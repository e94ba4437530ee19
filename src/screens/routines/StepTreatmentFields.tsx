import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import { FormTextField } from '@/components/form/FormFields';
import { ProductPickerSheet } from '@/components/pickers/ProductPickerSheet';
import { TreatmentTypePickerSheet } from '@/components/pickers/TreatmentTypePickerSheet';
import { VialPickerSheet } from '@/components/pickers/VialPickerSheet';
import { TreatmentIcon } from '@/components/TreatmentIcon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { CATEGORY_FIELDS } from '@/domain/categoryFields';
import { createDoseEntry, isDoseEntryEmpty } from '@/domain/doseEntry';
import { MAX_NAME_LENGTH } from '@/domain/records/fields';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useRecords';
import { selectDefaultUnit } from '@/store/settings';
import { joinCaption } from '@/strings/createFormatter';
import { AREA_LABELS } from '@/strings/labels';
import { describeVialStrength } from '@/strings/vialDescriptions';

import type { StepForm } from './stepFormValues';

const DIRTY = { shouldDirty: true };

export function StepTreatmentFields({
  form: { control, getValues, setValue },
}: {
  form: StepForm;
}) {
  const tables = useTables();
  const formatter = useFormatter();
  const [openPicker, setOpenPicker] = useState<'treatment' | 'vial' | 'product'>();
  const { field, fieldState } = useController({ control, name: 'treatmentTypeId' });
  const { ref, value: treatmentTypeId, onChange } = field;
  const [vialId, productId, area] = useWatch({ control, name: ['vialId', 'productId', 'area'] });

  const type = tables.treatmentTypes.getById(treatmentTypeId);
  const vial = tables.vials.getById(vialId);
  const product = tables.products.getById(productId);
  const fields = type ? CATEGORY_FIELDS[type.category].fields : [];
  const closePicker = () => setOpenPicker(undefined);

  function selectTreatmentType(id: string) {
    const category = tables.treatmentTypes.getById(id)?.category;
    onChange(id);
    if (!category || category === type?.category) return;
    setValue('area', CATEGORY_FIELDS[category].defaultArea, DIRTY);
    if (isDoseEntryEmpty(getValues('phases.0.dose'))) {
      const unit = selectDefaultUnit(tables, category);
      setValue('phases.0.dose', createDoseEntry(undefined, unit));
    }
  }

  /** A step draws from a vial or uses a product, never both. */
  function selectSupply(supply: { vialId?: string; productId?: string }) {
    setValue('vialId', supply.vialId ?? '', DIRTY);
    setValue('productId', supply.productId ?? '', DIRTY);
  }

  return (
    <>
      <Field ref={ref} error={fieldState.error?.message}>
        <RowGroup>
          <ListRow
            aria-label={`Treatment, ${type?.name ?? 'Choose a treatment'}`}
            title={type?.name ?? 'Choose a treatment'}
            caption={type ? joinCaption('Treatment', AREA_LABELS[area]) : 'What this step logs'}
            leading={<TreatmentIcon type={type} />}
            onPress={() => setOpenPicker('treatment')}
          />
          {(vial ?? (fields.includes('vial') && !product)) && (
            <ListRow
              aria-label={`Vial, ${vial?.productName ?? 'Choose a vial'}`}
              icon="vial"
              title={vial?.productName ?? 'Choose a vial'}
              caption={
                vial
                  ? joinCaption('Vial', describeVialStrength(vial, formatter))
                  : 'Optional. Adds the draw and runway'
              }
              onPress={() => setOpenPicker('vial')}
            />
          )}
          {(product ?? (fields.includes('product') && !vial)) && (
            <ListRow
              aria-label={`Product, ${product?.name ?? 'Choose a product'}`}
              icon="cube-outline"
              title={product?.name ?? 'Choose a product'}
              caption={product ? joinCaption('Product', product.brand) : 'Optional'}
              onPress={() => setOpenPicker('product')}
            />
          )}
        </RowGroup>
      </Field>
      <FormTextField
        control={control}
        name="name"
        label="Step name"
        placeholder={product?.name ?? vial?.productName ?? 'Optional'}
        maxLength={MAX_NAME_LENGTH}
      />

      <TreatmentTypePickerSheet
        visible={openPicker === 'treatment'}
        value={type?.id}
        onSelect={selectTreatmentType}
        onClose={closePicker}
      />
      <VialPickerSheet
        visible={openPicker === 'vial'}
        value={vial?.id}
        defaultUnit={type && CATEGORY_FIELDS[type.category].defaultUnit}
        onSelect={(id) => selectSupply({ vialId: id })}
        onClose={closePicker}
      />
      <ProductPickerSheet
        visible={openPicker === 'product'}
        value={product?.id}
        onSelect={(id) => selectSupply({ productId: id })}
        onClose={closePicker}
      />
    </>
  );
}
