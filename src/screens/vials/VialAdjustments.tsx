import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { toLocalDate } from '@/domain/localDate';
import type { VialAdjustment } from '@/domain/records/vial';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { deleteAdjustment } from '@/store/vialActions';
import { joinCaption } from '@/strings/createFormatter';

import { AdjustmentSheet } from './AdjustmentSheet';
import type { InventoryEntry } from './inventory';

const KIND_LABELS: Record<VialAdjustment['kind'], string> = {
  opening_balance: 'Used before adding',
  correction: 'Correction',
  waste: 'Waste',
};

export function VialAdjustments(entry: InventoryEntry) {
  const { vial } = entry;
  const context = useAppContext();
  const formatter = useFormatter();
  const today = useToday();
  const confirm = useConfirm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const describeChange = ({ amount, amountUnit }: VialAdjustment) =>
    `${amount < 0 ? '−' : '+'}${formatter.formatDose(Math.abs(amount), amountUnit)}`;

  const remove = useAction(async (adjustment: VialAdjustment) => {
    const isConfirmed = await confirm({
      title: 'Delete this adjustment?',
      message: `The change of ${describeChange(adjustment)} no longer counts towards what is left.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await deleteAdjustment(context, vial.id, adjustment.id);
  });

  return (
    <Section
      title="Adjustments"
      action={{
        label: 'Adjust',
        'aria-label': 'Adjust supply',
        onPress: () => setIsSheetOpen(true),
      }}
      footnote={
        vial.adjustments.length === 0 ? 'Record a spill, or correct the amount left.' : undefined
      }
    >
      <RowGroup>
        {[...vial.adjustments].reverse().map((adjustment) => (
          <ListRow
            key={adjustment.id}
            accessible
            title={KIND_LABELS[adjustment.kind]}
            caption={joinCaption(
              formatter.formatDay(toLocalDate(adjustment.createdAt), today),
              adjustment.note,
            )}
            value={describeChange(adjustment)}
            action={
              <IconButton
                icon="trash-outline"
                variant="plain"
                label={`Delete adjustment of ${describeChange(adjustment)}`}
                onPress={() => remove.run(adjustment)}
              />
            }
          />
        ))}
      </RowGroup>
      {isSheetOpen && <AdjustmentSheet {...entry} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
