import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { createSchemaResolver } from '@/components/form/createSchemaResolver';
import { FormTextField } from '@/components/form/FormFields';
import { NutrientField } from '@/components/NutrientField';
import { SUGGESTED_PRODUCT_CATEGORIES } from '@/components/productCategories';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { MAX_NAME_LENGTH } from '@/domain/records/fields';
import { nutrientSchema } from '@/domain/records/nutrient';
import { useAppContext } from '@/hooks/useAppContext';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routeParams';
import { deleteProduct, saveProduct } from '@/store/productActions';

const productFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.'),
  brand: z.string().trim(),
  category: z.string().trim().min(1, 'Choose a category, or type your own.'),
  nutrient: nutrientSchema.nullable(),
});
type ProductFormValues = z.infer<typeof productFormSchema>;

export function ProductEditorScreen({ route }: ScreenProps<'ProductEditor'>) {
  const context = useAppContext();
  const confirm = useConfirm();
  const product = useRecords((tables) => tables.products.getById(route.params?.productId));
  const { control, handleSubmit, formState } = useForm<ProductFormValues>({
    defaultValues: {
      name: product?.name ?? '',
      brand: product?.brand ?? '',
      category: product?.category ?? '',
      nutrient: product?.nutrient ?? null,
    },
    resolver: createSchemaResolver(productFormSchema),
  });
  const { field: category } = useController({ control, name: 'category' });
  const { field: nutrient } = useController({ control, name: 'nutrient' });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const save = useAction(async (values: ProductFormValues) => {
    await saveProduct(context, {
      ...values,
      id: product?.id ?? context.services.idGenerator.createId(),
      brand: values.brand || undefined,
      nutrient: values.nutrient ?? undefined,
    });
    playHaptic('success');
    leaveScreen();
  });

  const remove = useAction(async (productId: string) => {
    const isConfirmed = await confirm({
      title: 'Delete this product?',
      message: 'Sessions and routine steps that use it are kept, with its name.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteProduct(context, productId);
    leaveScreen();
  });

  return (
    <Screen
      title={route.params?.productId ? 'Edit product' : 'New product'}
      leading="close"
      footer={
        <Button label="Save product" loading={save.isPending} onPress={handleSubmit(save.run)} />
      }
    >
      <FormTextField control={control} name="name" label="Name" maxLength={MAX_NAME_LENGTH} />
      <FormTextField
        control={control}
        name="brand"
        label="Brand"
        placeholder="Optional"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="category"
        label="Category"
        maxLength={MAX_NAME_LENGTH}
      />
      <ChipRow>
        {SUGGESTED_PRODUCT_CATEGORIES.map((suggestion) => (
          <Chip
            key={suggestion}
            role="radio"
            label={suggestion}
            selected={suggestion === category.value}
            onPress={() => category.onChange(suggestion)}
          />
        ))}
      </ChipRow>
      {(/supplement|vitamin|mineral/i.test(category.value) || nutrient.value) && (
        <NutrientField
          value={nutrient.value ?? undefined}
          onChange={(value) => nutrient.onChange(value ?? null)}
        />
      )}
      {product && (
        <Button
          variant="destructiveText"
          label="Delete product"
          onPress={() => remove.run(product.id)}
        />
      )}
    </Screen>
  );
}
