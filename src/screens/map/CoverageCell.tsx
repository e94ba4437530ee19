import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AgeSwatch } from '@/components/siteMap/AgeMarkers';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { capitalizeText } from '@/domain/capitalizeText';
import type { SiteCoverage } from '@/domain/map/coverage';
import { getSiteLabel, type Side, type Site } from '@/domain/map/sites';
import { getAgeBand } from '@/domain/map/treatedPoints';
import { isPairedZone } from '@/domain/map/zones';
import type { Session } from '@/domain/records/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import { joinCaption, joinLabel } from '@/strings/createFormatter';
import { describeAge } from '@/strings/siteDescriptions';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

const SIDE_HEADINGS: Record<Side, string> = {
  left: 'Left',
  centre: 'Centre',
  right: 'Right',
};

interface CoverageCellProps {
  site: Site;
  coverage: SiteCoverage | undefined;
}

/** One site's last treatment, counts and dose totals. It opens the latest session. */
export function CoverageCell({ site, coverage }: CoverageCellProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatCount, formatDose } = useFormatter();
  const treatmentTypes = useRecords((tables) => tables.treatmentTypes);
  const heading = isPairedZone(site.zoneId) && (
    <Text variant="overline">{SIDE_HEADINGS[site.side]}</Text>
  );

  if (!coverage) {
    return (
      <View accessible aria-label={`${getSiteLabel(site)}, not treated`} style={styles.cell}>
        {heading}
        <Text variant="caption">Not treated</Text>
      </View>
    );
  }

  const { latest, sessionCount, pointCount, doseTotals, hasUnknownDoses } = coverage;
  const getSubstanceName = (session: Session) =>
    session.substance ??
    session.productName ??
    treatmentTypes.getById(session.treatmentTypeId)?.name;
  const age = describeAge(latest.ageDays);
  const counts = joinCaption(
    formatCount(sessionCount, 'session'),
    pointCount > sessionCount && formatCount(pointCount, 'point'),
  );
  const totals = doseTotals.map(({ session, amount, unit }) => ({
    dose: formatDose(amount, unit),
    name: getSubstanceName(session),
  }));
  const note = hasUnknownDoses && 'Some points have no dose';
  const accessibleName = joinLabel(
    getSiteLabel(site),
    age,
    counts,
    ...totals.map(({ dose, name }) => joinCaption(dose, name)),
    note,
  );
  return (
    <PressableScale
      feedback="card"
      aria-label={accessibleName}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: latest.session.id })}
      style={styles.cell}
    >
      {heading}
      <View style={styles.age}>
        <AgeSwatch band={getAgeBand(latest.ageDays)} />
        <Text variant="rowTitle" style={styles.ageText}>
          {capitalizeText(age)}
        </Text>
      </View>
      <Text variant="caption">{counts}</Text>
      {totals.map(({ dose, name }, index) => (
        <View key={index} style={styles.total}>
          <Text variant="label" tabular>
            {dose}
          </Text>
          <Text variant="caption">{name}</Text>
        </View>
      ))}
      {note && <Text variant="caption">{note}</Text>}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flex: 1,
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceVariant,
  },
  age: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: -SPACING.xs },
  total: { paddingTop: SPACING.xs },
  ageText: { flexShrink: 1 },
}));
