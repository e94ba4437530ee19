import { useNavigation } from '@react-navigation/native';

import { getTreatmentIcon } from '@/components/TreatmentIcon';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { TreatmentType } from '@/domain/records/treatmentType';
import { useTables } from '@/hooks/useRecords';
import { SESSIONS_BY_TREATMENT_TYPE } from '@/store/sessionIndexes';

import type { PickerSheetProps } from './PickerSheetProps';
import { useSelectAddedRecord } from './useSelectAddedRecord';

/** Lists the most recently logged types first. */
export function TreatmentTypePickerSheet(props: PickerSheetProps<string>) {
  const navigation = useNavigation();
  const { treatmentTypes, sessions } = useTables();
  useSelectAddedRecord(treatmentTypes.records, props);
  if (!props.visible) return null;

  const getLastUse = ({ id }: TreatmentType) =>
    sessions.getGroup(SESSIONS_BY_TREATMENT_TYPE, id).at(-1)?.occurredAt ?? 0;
  const options = treatmentTypes.records
    .filter((type) => !type.archived || type.id === props.value)
    .sort((first, second) => getLastUse(second) - getLastUse(first))
    .map((type) => ({ value: type.id, label: type.name, icon: getTreatmentIcon(type) }));

  return (
    <OptionSheet
      {...props}
      title="Treatment"
      options={options}
      footer={
        <Button
          label="Add a treatment type"
          variant="secondary"
          icon="add"
          onPress={() => navigation.navigate('TreatmentTypeEditor')}
        />
      }
    />
  );
}
