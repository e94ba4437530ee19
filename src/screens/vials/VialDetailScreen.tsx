import { useMemo } from 'react';

import { MoveStepsCard } from '@/components/routines/MoveStepsCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getVialContents, isVialAvailable } from '@/domain/vial';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routeParams';
import { describeDoseWarning } from '@/strings/doseDescriptions';

import { DoseCalculator } from './DoseCalculator';
import { selectInventoryEntry } from './inventory';
import { SupplyCard } from './SupplyCard';
import { VialAdjustments } from './VialAdjustments';
import { VialCommands } from './VialCommands';
import { VialFacts } from './VialFacts';
import { VialSessions } from './VialSessions';

export function VialDetailScreen({ navigation, route }: ScreenProps<'VialDetail'>) {
  const { vialId } = route.params;
  const formatter = useFormatter();
  const guardEntitlement = useEntitlementGuard();
  const tables = useTables();
  const now = useNow();
  const entry = useMemo(() => {
    const vial = tables.vials.getById(vialId);
    return vial && selectInventoryEntry(tables, vial, now);
  }, [tables, vialId, now]);

  if (!entry) {
    return (
      <Screen title="Vial">
        <EmptyState
          icon="vial"
          title="Vial deleted"
          message="Its sessions are still in your log."
        />
      </Screen>
    );
  }

  const { vial, state } = entry;
  const contents = getVialContents(vial);
  const isAvailable = isVialAvailable(state);
  const openEditor = () => navigation.navigate('VialEditor', { vialId });
  const logDose = () => guardEntitlement(() => navigation.navigate('SessionEditor', { vialId }));

  return (
    <Screen
      title={vial.productName}
      headerRight={<Chip label="Edit" aria-label="Edit vial" onPress={openEditor} />}
      footer={isAvailable && <Button label="Log a dose" onPress={logDose} />}
    >
      {isAvailable && state.isExpired && state.useByDate && (
        <Banner
          tone="error"
          message={describeDoseWarning({ kind: 'expired', useByDate: state.useByDate }, formatter)}
        />
      )}
      <SupplyCard {...entry} />
      {isAvailable && contents.volumeMl === undefined && (
        <Banner
          title="Not mixed yet"
          message="Add the diluent to see the concentration and the draw."
          action={{ label: 'Add diluent', onPress: openEditor }}
        />
      )}
      <MoveStepsCard vialId={vialId} />
      {isAvailable && <DoseCalculator contents={contents} />}
      <VialSessions vialId={vialId} />
      <VialAdjustments {...entry} />
      <VialFacts {...entry} />
      <VialCommands vial={vial} />
    </Screen>
  );
}
