import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { validateDecimalText } from '@/components/form/decimalSchemas';
import { NumberField } from '@/components/form/NumberField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatDecimalInput } from '@/domain/decimalInput';
import { describeSites } from '@/domain/map/sites';
import type { DoseUnit } from '@/domain/records/fields';
import type { SitePoint } from '@/domain/records/sitePoint';
import { useFormatter } from '@/hooks/useFormatter';
import type { SiteDraftStore } from '@/store/siteDraftStore';
import { SPACING } from '@/theme/tokens';

import { PointLabelSheet } from './PointLabelSheet';

/** Text such as "0." is the start of a dose, so it shows no error during typing. */
const INCOMPLETE_DOSE = /^0?[.,]?0*$/;

interface PointPromptProps {
  point: SitePoint;
  /** Shares the dose of `point`. */
  mirrorPoint: SitePoint | undefined;
  doseUnit: DoseUnit;
  actions: SiteDraftStore;
}

/** Asks for the selected point's dose, which applies as it is typed. Key it by the point's ID. */
export function PointPrompt({ point, mirrorPoint, doseUnit, actions }: PointPromptProps) {
  const { decimalSeparator } = useFormatter().preferences;
  const [text, setText] = useState(formatDecimalInput(point.dose, decimalSeparator));
  const [isFocused, setIsFocused] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const points = mirrorPoint ? [point, mirrorPoint] : [point];

  const validateText = (doseText: string) =>
    doseText.trim() === '' ? { value: undefined } : validateDecimalText(doseText, decimalSeparator);
  const validation = validateText(text);
  const showsError = 'message' in validation && !(isFocused && INCOMPLETE_DOSE.test(text));

  function changeText(nextText: string) {
    const result = validateText(nextText);
    setText(nextText);
    actions.setSelectedDose('value' in result ? result.value : 'invalid');
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="rowTitle" aria-live="polite" style={styles.title}>
          {mirrorPoint ? `${describeSites(points)}, each side` : describeSites(points)}
        </Text>
        {!mirrorPoint && (
          <IconButton
            icon="pencil-outline"
            label="Rename point"
            variant="plain"
            onPress={() => setIsRenaming(true)}
          />
        )}
        <IconButton
          icon="trash-outline"
          label={mirrorPoint ? 'Delete both points' : 'Delete point'}
          variant="plain"
          onPress={() => actions.deletePoints(points)}
        />
      </View>
      {doseUnit !== 'none' && (
        <View style={styles.dose}>
          <NumberField
            hidesLabel
            label="Dose at this point"
            placeholder="Dose"
            suffix={doseUnit}
            value={text}
            error={showsError ? validation.message : undefined}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.column}
          />
          {!showsError && (
            <Button
              variant="secondary"
              size="small"
              label="Same dose for the next points"
              disabled={point.dose === undefined}
              onPress={() => {
                Keyboard.dismiss();
                actions.setFixedDose(point.dose);
              }}
              style={[styles.column, styles.sameDoseButton]}
            />
          )}
        </View>
      )}
      {isRenaming && (
        <PointLabelSheet
          point={point}
          onSave={(label) => actions.setPointLabel(point.id, label)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  dose: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { flexGrow: 1, flexBasis: 136 },
  sameDoseButton: { flexBasis: 136, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
