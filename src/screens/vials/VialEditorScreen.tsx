import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createSchemaResolver } from '@/components/form/createSchemaResolver';
import { FormNumberField, FormSegmentedField, FormTextField } from '@/components/form/FormFields';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { toOptions } from '@/components/ui/Option';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useToast } from '@/components/ui/useToast';
import { MAX_NAME_LENGTH } from '@/domain/records/fields';
import type { VialKind } from '@/domain/records/vial';
import { createSealedCopy, isVialUsed } from '@/domain/vial';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routeParams';
import { selectSettings } from '@/store/settings';
import { createVial, editVial, type VialInput } from '@/store/vialActions';
import { selectVialSessions } from '@/store/vialSelectors';
import { VIAL_KIND_LABELS } from '@/strings/labels';
import { describeVialStrength } from '@/strings/vialDescriptions';

import { ConcentrationCard } from './ConcentrationCard';
import { ContentsFields } from './ContentsFields';
import { createVialFormSchema, previewVialContents } from './createVialFormSchema';
import { DetailsFields } from './DetailsFields';
import { DoseCalculator } from './DoseCalculator';
import { SameSubstanceField } from './SameSubstanceField';
import { SubstanceLookupSection } from './SubstanceLookupSection';
import { createVialFormValues, type VialFormControl, type VialFormValues } from './vialForm';

const KIND_OPTIONS = toOptions(VIAL_KIND_LABELS);
const KIND_HINTS: Record<VialKind, string> = {
  powder: 'You add the diluent: peptides, toxin.',
  premixed: 'Ready to draw: oils, compounded GLP-1, pens.',
  volume: 'Dosed in mL: fillers, skin boosters.',
};
const LOCKED_KIND_HINT = 'This vial has been used, so its kind and type of unit are locked.';

export function VialEditorScreen({ route }: ScreenProps<'VialEditor'>) {
  const context = useAppContext();
  const formatter = useFormatter();
  const tables = useTables();
  const today = useToday();
  const confirm = useConfirm();
  const showToast = useToast();
  const { decimalSeparator } = formatter.preferences;
  const vial = tables.vials.getById(route.params?.vialId);
  const copiedVial = tables.vials.getById(route.params?.copyOfVialId);
  const isUsed = vial !== undefined && isVialUsed(vial, selectVialSessions(tables, vial.id));

  const [defaultValues] = useState(() =>
    createVialFormValues(vial ?? (copiedVial && createSealedCopy(copiedVial, copiedVial)), {
      unit: route.params?.defaultUnit ?? selectSettings(tables).defaultUnit,
      today,
      decimalSeparator,
    }),
  );
  const { control, handleSubmit, formState } = useForm<VialFormValues, unknown, VialInput>({
    defaultValues,
    resolver: createSchemaResolver(createVialFormSchema(decimalSeparator, today)),
  });
  const kind = useWatch({ control, name: 'kind' });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  async function confirmStrengthChange(input: VialInput): Promise<boolean> {
    if (!isUsed) return true;
    const previousStrength = describeVialStrength(vial, formatter);
    const strength = describeVialStrength(input, formatter);
    if (strength === previousStrength) return true;
    return confirm({
      title: 'Change this vial’s strength?',
      warnings: [
        `It changes from ${previousStrength} to ${strength}, and so does every future draw. Logged sessions stay as they are.`,
      ],
      confirmLabel: 'Change strength',
    });
  }

  const save = useAction(async (input: VialInput) => {
    if (!(await confirmStrengthChange(input))) return;
    await (vial ? editVial(context, vial.id, input) : createVial(context, input));
    playHaptic('success');
    if (copiedVial) showToast({ message: `Another ${input.productName} added` });
    leaveScreen();
  });

  return (
    <Screen
      title={vial ? 'Edit vial' : 'New vial'}
      leading="close"
      footer={
        <Button label="Save vial" loading={save.isPending} onPress={handleSubmit(save.run)} />
      }
    >
      <FormTextField
        control={control}
        name="productName"
        label="Product name"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      {!vial && !copiedVial && <SameSubstanceField control={control} />}
      <FormSegmentedField
        control={control}
        name="kind"
        label="Kind"
        options={KIND_OPTIONS}
        disabled={isUsed}
        hint={isUsed ? LOCKED_KIND_HINT : KIND_HINTS[kind]}
      />
      {kind === 'volume' ? (
        <FormNumberField control={control} name="fillVolumeMl" label="Volume" suffix="mL" />
      ) : (
        <ContentsFields
          control={control}
          lockedUnit={isUsed ? vial.amountUnit : undefined}
          previousDiluentMl={copiedVial?.diluentMl}
        />
      )}
      <ContentsPreview control={control} />
      <DetailsFields control={control} isNew={!vial} />
      <SubstanceLookupSection control={control} />
    </Screen>
  );
}

/** A component of its own, so that a keystroke does not render the whole form. */
function ContentsPreview({ control }: { control: VialFormControl }) {
  const { decimalSeparator } = useFormatter().preferences;
  const contents = useWatch({
    control,
    compute: (values: VialFormValues) => previewVialContents(values, decimalSeparator),
  });
  return (
    <>
      {contents && <ConcentrationCard contents={contents} />}
      <DoseCalculator contents={contents} />
    </>
  );
}
