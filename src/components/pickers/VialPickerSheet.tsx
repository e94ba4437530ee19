import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/Option';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useConfirm } from '@/components/ui/useConfirm';
import { toLocalDate } from '@/domain/localDate';
import type { AmountUnit, LocalDate } from '@/domain/records/fields';
import type { Vial } from '@/domain/records/vial';
import { isVialAvailable, type VialState } from '@/domain/vial';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import type { Tables } from '@/store/tables';
import { selectVialSessions, selectVialState } from '@/store/vialSelectors';
import { joinCaption, type Formatter } from '@/strings/createFormatter';
import { describeDoseWarning } from '@/strings/doseDescriptions';
import {
  describeVialStrength,
  describeVialSupply,
  VIAL_STATUS_LABELS,
} from '@/strings/vialDescriptions';

import type { PickerSheetProps } from './PickerSheetProps';
import { useSelectAddedRecord } from './useSelectAddedRecord';

interface VialPickerSheetProps extends PickerSheetProps<string | undefined> {
  /** The day on which expiry is judged. Defaults to today. */
  date?: LocalDate;
  /** The unit with which an added vial starts. Defaults to the one in Settings. */
  defaultUnit?: AmountUnit;
}

function createOption(
  vial: Vial,
  state: VialState,
  formatter: Formatter,
): Option<string | undefined> {
  return {
    value: vial.id,
    label: vial.productName,
    caption: joinCaption(
      describeVialStrength(vial, formatter),
      state.status === 'active'
        ? describeVialSupply(vial, state, formatter)
        : VIAL_STATUS_LABELS[state.status],
      vial.batch && `batch ${vial.batch}`,
    ),
    icon: 'vial',
    status: state.isExpired ? { label: 'Expired', tone: 'error' } : undefined,
  };
}

/** A dose that is logged late can come from a vial that has since been emptied or discarded. */
function wasFinishedAfter(tables: Tables, vial: Vial, date: LocalDate): boolean {
  const finishedAt = vial.discardedAt ?? selectVialSessions(tables, vial.id).at(-1)?.occurredAt;
  return finishedAt !== undefined && toLocalDate(finishedAt) > date;
}

/** Lists opened vials first. Choosing an expired vial needs confirmation. */
export function VialPickerSheet({ date, defaultUnit, onSelect, ...props }: VialPickerSheetProps) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const tables = useTables();
  const today = useToday();
  const confirm = useConfirm();
  const guardEntitlement = useEntitlementGuard();
  const getState = (vial: Vial) => selectVialState(tables, vial, date ?? today);

  async function selectVial(vialId: string | undefined) {
    const vial = tables.vials.getById(vialId);
    const state = vial && getState(vial);
    if (state?.isExpired && state.useByDate && vialId !== props.value) {
      const isConfirmed = await confirm({
        title: 'Use an expired vial?',
        warnings: [describeDoseWarning({ kind: 'expired', useByDate: state.useByDate }, formatter)],
        confirmLabel: 'Use this vial',
      });
      if (!isConfirmed) return;
    }
    onSelect(vialId);
  }

  useSelectAddedRecord(tables.vials.records, { ...props, onSelect: selectVial });
  if (!props.visible) return null;

  const entries = tables.vials.records
    .map((vial) => ({ vial, state: getState(vial) }))
    .filter(
      ({ vial, state }) =>
        isVialAvailable(state) ||
        vial.id === props.value ||
        (date !== undefined && wasFinishedAfter(tables, vial, date)),
    )
    .sort(
      (first, second) =>
        Number(first.state.status !== 'active') - Number(second.state.status !== 'active'),
    );

  return (
    <OptionSheet
      {...props}
      title="Vial"
      options={[
        ...entries.map(({ vial, state }) => createOption(vial, state, formatter)),
        { value: undefined, label: 'No vial', icon: 'remove' },
      ]}
      onSelect={selectVial}
      footer={
        <Button
          label="Add a vial"
          variant="secondary"
          icon="add"
          onPress={() => guardEntitlement(() => navigation.navigate('VialEditor', { defaultUnit }))}
        />
      }
    />
  );
}
