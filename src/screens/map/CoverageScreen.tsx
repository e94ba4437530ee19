import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/components/ui/useTextSize';
import { calculateCoverage } from '@/domain/map/coverage';
import { getSiteKey, getZoneLabel, type Side } from '@/domain/map/sites';
import { isPairedZone, ZONE_SHAPES, type ZoneId } from '@/domain/map/zones';
import type { ScreenProps } from '@/navigation/routeParams';
import { SPACING } from '@/theme/tokens';

import { CoverageCell } from './CoverageCell';
import { MapFilterChips } from './MapFilterChips';
import { useTreatedPoints } from './useTreatedPoints';
import { ViewControl } from './ViewControl';

const SIDES: readonly Side[] = ['left', 'centre', 'right'];

export function CoverageScreen({ route }: ScreenProps<'Coverage'>) {
  const isTextLarge = useIsTextLarge();
  const [view, setView] = useState(route.params.view);
  const [filters, setFilters] = useState(route.params.filters);
  const treatedPoints = useTreatedPoints(filters);
  const coverageBySite = useMemo(() => calculateCoverage(treatedPoints), [treatedPoints]);

  const getCoverage = (zoneId: ZoneId, side: Side) =>
    coverageBySite.get(getSiteKey({ zoneId, side }));
  const zoneIds = ZONE_SHAPES[view].map(({ zoneId }) => zoneId);
  const treatedZoneIds = zoneIds.filter((zoneId) =>
    SIDES.some((side) => getCoverage(zoneId, side)),
  );
  const untreatedZoneIds = zoneIds.filter((zoneId) => !treatedZoneIds.includes(zoneId));

  const renderCell = (zoneId: ZoneId, side: Side) => (
    <CoverageCell site={{ zoneId, side }} coverage={getCoverage(zoneId, side)} />
  );

  return (
    <Screen title="Coverage">
      <View style={styles.controls}>
        <ViewControl value={view} onChange={setView} />
        <MapFilterChips filters={filters} onChange={setFilters} />
      </View>
      {treatedZoneIds.map((zoneId) => (
        <Card key={zoneId} padded={false} style={styles.zone}>
          <Text role="heading" variant="sectionTitle" style={styles.zoneTitle}>
            {getZoneLabel(zoneId)}
          </Text>
          {isPairedZone(zoneId) && (
            <View style={isTextLarge ? styles.stackedCells : styles.cells}>
              {renderCell(zoneId, 'left')}
              {renderCell(zoneId, 'right')}
            </View>
          )}
          {getCoverage(zoneId, 'centre') && (
            <View style={styles.cells}>{renderCell(zoneId, 'centre')}</View>
          )}
        </Card>
      ))}
      {treatedZoneIds.length === 0 && (
        <EmptyState
          icon="locate-outline"
          title="No points here"
          message={`Nothing was marked in this view in the last ${filters.windowDays} days. Try another view or filter.`}
        />
      )}
      {treatedZoneIds.length > 0 && untreatedZoneIds.length > 0 && (
        <Section title={`Not treated in ${filters.windowDays} days`}>
          <Text color="secondaryText">{untreatedZoneIds.map(getZoneLabel).join(', ')}</Text>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, marginBottom: -6 },
  zone: { gap: SPACING.sm, padding: SPACING.md },
  zoneTitle: { paddingHorizontal: SPACING.sm, paddingTop: 2 },
  cells: { flexDirection: 'row', gap: SPACING.sm },
  stackedCells: { gap: SPACING.sm },
});
