import { View } from 'react-native';

import { Figure } from '@/components/dose/Figure';
import { Text } from '@/components/ui/Text';
import {
  calculateAmountInVolume,
  calculateConcentration,
  SYRINGE_UNITS_PER_ML,
} from '@/domain/dose';
import type { VialContents } from '@/domain/records/vial';
import { useFormatter } from '@/hooks/useFormatter';
import { joinCaption } from '@/strings/createFormatter';
import { describeConcentration } from '@/strings/doseDescriptions';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

/** Renders nothing when `contents` has no concentration. */
export function ConcentrationCard({ contents }: { contents: VialContents }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const concentration = calculateConcentration(contents);
  if (!concentration) return null;

  const { amount, amountUnit, volumeMl, components = [] } = contents;
  const amountPerMark = calculateAmountInVolume(contents, 1 / SYRINGE_UNITS_PER_ML);
  const componentLines = components.map((component) => {
    const share = calculateConcentration({ amount: component.amount, amountUnit, volumeMl });
    return share && `${component.substance} ${describeConcentration(share, formatter)}`.trim();
  });

  return (
    <View aria-live="polite" style={styles.card}>
      <Figure
        label={components.length > 0 ? 'Total concentration' : 'Concentration'}
        value={formatter.formatNumber(concentration.amount)}
        unit={`${amountUnit}/mL`}
      />
      {components.length > 0 && (
        <Text variant="label" tabular>
          {joinCaption(...componentLines)}
        </Text>
      )}
      <Text variant="caption" tabular>
        {joinCaption(
          `${formatter.formatDose(amount, amountUnit)} in ${formatter.formatDose(volumeMl, 'mL')}`,
          `${formatter.formatDose(amountPerMark, amountUnit)} per syringe unit`,
        )}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.diagramDetail,
    backgroundColor: colors.accentContainer,
  },
}));
