import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/Option';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useConfirm } from '@/components/ui/useConfirm';
import type { LocalDate } from '@/domain/records/fields';
import type { Vial } from '@/domain/records/vial';
import { isVialAvailable, type VialState } from '@/domain/vial';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectVialState } from '@/store/vialSelectors';
import { joinCaption, type Formatter } from '@/strings/createFormatter';
import { describeDoseWarning } from '@/strings/doseDescriptions';
import {
  describeVialStrength,
  describeVialSupply,
  VIAL_STATUS_LABELS,
} from '@/strings/vialDescriptions';

import type { PickerSheetProps } from './PickerSheetProps';

interface VialPickerSheetProps extends PickerSheetProps<string | undefined> {
  /** The day on which expiry is judged. Defaults to today. */
  date?: LocalDate;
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

/** Lists opened vials, then sealed ones. Choosing an expired vial needs confirmation. */
export function VialPickerSheet({ date, onSelect, ...props }: VialPickerSheetProps) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const tables = useTables();
  const today = useToday();
  const confirm = useConfirm();
  const guard = useEntitlementGuard();
  if (!props.visible) return null;

  const entries = tables.vials.records
    .map((vial) => ({ vial, state: selectVialState(tables, vial, date ?? today) }))
    .filter(({ vial, state }) => isVialAvailable(state) || vial.id === props.value)
    .sort(
      (first, second) =>
        Number(first.state.status === 'sealed') - Number(second.state.status === 'sealed'),
    );

  async function selectVial(vialId: string | undefined) {
    const state = entries.find(({ vial }) => vial.id === vialId)?.state;
    if (state?.isExpired && state.useByDate && vialId !== props.value) {
      const isConfirmed = await confirm({
        title: 'Use an expired vial?',
        message: describeDoseWarning({ kind: 'expired', useByDate: state.useByDate }, formatter),
        confirmLabel: 'Use this vial',
      });
      if (!isConfirmed) return;
    }
    onSelect(vialId);
  }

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
          onPress={() => guard(() => navigation.navigate('VialEditor'))}
        />
      }
    />
  );
}
