import { useState } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DoseField } from '@/components/dose/DoseField';
import { DrawCard } from '@/components/dose/DrawCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { CATEGORY_FIELDS } from '@/domain/categoryFields';
import { calculateDraw } from '@/domain/dose';
import { type DoseEntry, isDoseEntryEmpty, resolveDose } from '@/domain/doseEntry';
import { MAX_TITRATION_PHASES } from '@/domain/records/routine';
import type { VialContents } from '@/domain/records/vial';
import { getVialContents } from '@/domain/vial';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useRecords';
import { describeDraw } from '@/strings/doseDescriptions';
import { SPACING } from '@/theme/tokens';

import { DayCountField } from './DayCountField';
import type { StepForm } from './stepFormValues';

export function StepDoseFields({ form }: { form: StepForm }) {
  const { control, getValues } = form;
  const tables = useTables();
  const { fields: phases, append, remove } = useFieldArray({ control, name: 'phases' });
  const [treatmentTypeId, vialId] = useWatch({ control, name: ['treatmentTypeId', 'vialId'] });
  const [isShown, setIsShown] = useState(false);

  const category = tables.treatmentTypes.getById(treatmentTypeId)?.category;
  const vial = tables.vials.getById(vialId);
  const contents = vial && getVialContents(vial);
  const hasDose = phases.length > 1 || !isDoseEntryEmpty(getValues('phases.0.dose'));
  const expectsDose = category !== undefined && CATEGORY_FIELDS[category].fields.includes('dose');
  // Once shown, the field stays, so that it does not vanish while its text is being replaced.
  if (!isShown && (hasDose || vial || expectsDose)) {
    setIsShown(true);
  }
  if (!isShown) {
    return (
      <Button
        label="Add a dose"
        variant="text"
        icon="add"
        style={styles.link}
        onPress={() => setIsShown(true)}
      />
    );
  }

  function addPhase() {
    const { unit, basis } = getValues(`phases.${phases.length - 1}.dose`);
    append({ dose: { text: '', unit, basis }, lengthDays: '' }, { shouldFocus: false });
  }

  return (
    <>
      {phases.map((phase, index) =>
        phases.length === 1 ? (
          <PhaseDoseField key={phase.id} form={form} index={0} contents={contents} />
        ) : (
          <Card key={phase.id}>
            <View style={styles.phaseHeader}>
              <Text role="heading" variant="sectionTitle" style={styles.phaseTitle}>
                Phase {index + 1}
              </Text>
              <IconButton
                icon="trash-outline"
                label={`Remove phase ${index + 1}`}
                variant="plain"
                onPress={() => remove(index)}
              />
            </View>
            <PhaseDoseField form={form} index={index} contents={contents} isTitration />
            {index < phases.length - 1 ? (
              <DayCountField
                control={control}
                name={`phases.${index}.lengthDays`}
                label={`Phase ${index + 1} length`}
              />
            ) : (
              <Text variant="caption">The last phase continues.</Text>
            )}
          </Card>
        ),
      )}
      {phases.length < MAX_TITRATION_PHASES && (
        <Button
          label={phases.length === 1 ? 'Change the dose over time' : 'Add a phase'}
          variant="text"
          icon={phases.length === 1 ? 'trending-up' : 'add'}
          style={styles.link}
          onPress={addPhase}
        />
      )}
    </>
  );
}

interface PhaseDoseFieldProps {
  form: StepForm;
  index: number;
  contents: VialContents | undefined;
  isTitration?: boolean;
}

function PhaseDoseField({ form, index, contents, isTitration }: PhaseDoseFieldProps) {
  const { control, getValues, setValue } = form;
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control, name: `phases.${index}.dose` });
  const { ref, value, onChange } = field;
  const result = resolveDose(value, contents, formatter.preferences.decimalSeparator);
  const dose = 'dose' in result ? result.dose : undefined;
  const draw = contents && dose && calculateDraw(contents, dose);

  function changeDose(entry: DoseEntry) {
    // A step has one basis, so every phase shows the one that was chosen last.
    if (entry.basis !== value.basis) {
      getValues('phases').forEach((phase, phaseIndex) =>
        setValue(`phases.${phaseIndex}.dose`, { ...phase.dose, basis: entry.basis }),
      );
    }
    onChange(entry);
  }

  return (
    <>
      <DoseField
        ref={ref}
        label={isTitration ? `Phase ${index + 1} dose` : 'Dose'}
        value={value}
        onChange={changeDose}
        contents={contents}
        error={fieldState.error?.message}
      />
      {draw && isTitration && (
        <Text variant="rowTitle" tabular>
          {describeDraw(draw, formatter)}
        </Text>
      )}
      {draw && !isTitration && <DrawCard contents={contents} dose={dose} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
  phaseHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.sm,
    marginRight: -SPACING.md,
  },
  phaseTitle: { flex: 1 },
});
