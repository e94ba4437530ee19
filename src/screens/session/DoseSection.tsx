import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';

import { DoseField } from '@/components/dose/DoseField';
import { DrawCard } from '@/components/dose/DrawCard';
import { FormNumberField, FormTextField } from '@/components/form/FormFields';
import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectVialStateWithoutSession } from '@/store/vialSelectors';
import { describeDoseWarning } from '@/strings/doseDescriptions';

import type { SessionForm } from './useSessionForm';

/** How much: the dose and its draw, or the time and depth, as the category needs. */
export function DoseSection({ form }: { form: SessionForm }) {
  const { control, values, sessionDose, previous, warnings } = form;
  const { vial, contents, dose, wasteMl, isUnchanged } = sessionDose;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const tables = useTables();
  const today = useToday();
  const {
    field: { ref, onChange },
    fieldState: { error },
  } = useController({ control, name: 'dose' });

  const remainingAmount =
    vial && !isUnchanged
      ? selectVialStateWithoutSession(tables, vial, today, previous?.id).remainingAmount
      : undefined;
  const showsDose = vial !== undefined || error !== undefined || form.showsField('dose', 'dose');

  return (
    <>
      {!vial && form.showsField('substance', 'substance') && (
        <FormTextField
          control={control}
          name="substance"
          label="Substance"
          placeholder="Optional"
          autoCorrect={false}
        />
      )}
      {showsDose && (
        <DoseField
          ref={ref}
          value={values.dose}
          onChange={onChange}
          contents={contents}
          error={error?.message}
        />
      )}
      {contents && dose && (
        <DrawCard
          contents={contents}
          dose={dose}
          wasteMl={wasteMl}
          remainingAmount={remainingAmount}
        />
      )}
      {vial && !contents?.volumeMl && (
        <Banner
          message="This vial isn’t mixed yet, so there is no draw to show."
          action={{
            label: 'Add the diluent',
            onPress: () => navigation.navigate('VialEditor', { vialId: vial.id }),
          }}
        />
      )}
      {warnings.map((warning) => (
        <Banner
          key={warning.kind}
          tone="warning"
          message={describeDoseWarning(warning, formatter)}
        />
      ))}
      {form.showsField('duration', 'durationMinutes') && (
        <FormNumberField
          control={control}
          name="durationMinutes"
          label="Duration"
          suffix="min"
          placeholder="Optional"
        />
      )}
      {form.showsField('needleDepth', 'needleDepthMm') && (
        <FormNumberField
          control={control}
          name="needleDepthMm"
          label="Needle depth"
          suffix="mm"
          placeholder="Optional"
        />
      )}
    </>
  );
}
