import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { createSchemaResolver } from '@/components/form/createSchemaResolver';
import { createDecimalSchema } from '@/components/form/decimalSchemas';
import { FormNumberField, FormSegmentedField, FormTextField } from '@/components/form/FormFields';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { toOptions } from '@/components/ui/Option';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { DISCARD_CONFIRMATION } from '@/components/ui/useDiscardGuard';
import { calculateAmountInVolume } from '@/domain/dose';
import { MAX_NAME_LENGTH } from '@/domain/records/fields';
import { getVialContents, sumBalance } from '@/domain/vial';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { adjustVial, type AdjustmentInput } from '@/store/vialActions';
import type { Formatter } from '@/strings/createFormatter';
import { describeVialSupply } from '@/strings/vialDescriptions';

import type { InventoryEntry } from './inventory';

const KIND_OPTIONS = toOptions({ correction: 'Correction', waste: 'Waste' });

function createAdjustmentSchema({ vial, state }: InventoryEntry, formatter: Formatter) {
  return z
    .object({
      kind: z.enum(['correction', 'waste']),
      quantity: createDecimalSchema(formatter.preferences.decimalSeparator, { min: 0 }),
      measure: z.enum(['amount', 'volume']),
      note: z.string().trim(),
    })
    .transform(({ kind, quantity, measure, note }, context): AdjustmentInput => {
      const amount =
        measure === 'volume' ? calculateAmountInVolume(getVialContents(vial), quantity) : quantity;
      const maxAmount = kind === 'waste' ? state.remainingAmount : vial.amount;
      if (amount !== undefined && sumBalance([maxAmount, -amount], vial.amount) >= 0) {
        return { kind, amount, note: note || undefined };
      }
      const maxText = formatter.formatDose(maxAmount, vial.amountUnit);
      const message =
        kind === 'waste' ? `Only ${maxText} is left.` : `A full vial holds ${maxText}.`;
      context.addIssue({ code: 'custom', path: ['quantity'], message });
      return z.NEVER;
    });
}

/** Mount it only while it is open, so that each opening starts with an empty form. */
export function AdjustmentSheet({ onClose, ...entry }: InventoryEntry & { onClose: () => void }) {
  const { vial, state } = entry;
  const context = useAppContext();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const schema = createAdjustmentSchema(entry, formatter);
  const { control, getValues, handleSubmit } = useForm<
    z.input<typeof schema>,
    unknown,
    AdjustmentInput
  >({
    defaultValues: { kind: 'correction', quantity: '', measure: 'amount', note: '' },
    resolver: createSchemaResolver(schema),
  });
  const [kind, measure] = useWatch({ control, name: ['kind', 'measure'] });
  const hasConcentration = vial.kind !== 'volume' && getVialContents(vial).volumeMl !== undefined;

  const save = useAction(async (input: AdjustmentInput) => {
    await adjustVial(context, vial.id, input);
    playHaptic('success');
    onClose();
  });

  async function requestClose() {
    const { quantity, note } = getValues();
    if ((quantity === '' && note === '') || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Sheet
      visible
      title="Adjust supply"
      onClose={requestClose}
      footer={
        <Button label="Save adjustment" loading={save.isPending} onPress={handleSubmit(save.run)} />
      }
    >
      <FormSegmentedField control={control} name="kind" label="Reason" options={KIND_OPTIONS} />
      <FormNumberField
        control={control}
        name="quantity"
        label={kind === 'waste' ? 'Amount lost' : 'Amount really left'}
        suffix={measure === 'volume' ? 'mL' : vial.amountUnit}
        hint={`Stipple counts ${describeVialSupply(vial, state, formatter)}.`}
      />
      {hasConcentration && (
        <FormSegmentedField
          control={control}
          name="measure"
          label="Unit"
          options={toOptions({ amount: vial.amountUnit, volume: 'mL' })}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        maxLength={MAX_NAME_LENGTH}
      />
    </Sheet>
  );
}
