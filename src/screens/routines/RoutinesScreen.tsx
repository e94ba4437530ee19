import { useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { Routine } from '@/domain/records/routine';
import { STARTER_LAYOUTS, type StarterLayoutId } from '@/domain/schedule/starterLayouts';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps, RootStackParams } from '@/navigation/routeParams';

import { RoutineCard } from './RoutineCard';
import { useRoutineActions } from './useRoutineActions';

const STARTER_ROWS: { id: StarterLayoutId; icon: IconName; caption: string }[] = [
  { id: 'morning', icon: 'sunny-outline', caption: 'Four steps, every morning' },
  { id: 'evening', icon: 'moon-outline', caption: 'Three steps, every evening' },
  { id: 'skinCycling', icon: 'sync-outline', caption: 'Four nights that take turns' },
  { id: 'weeklyInjection', icon: 'syringe', caption: 'One step, once a week' },
];

export function RoutinesScreen({ navigation }: ScreenProps<'Routines'>) {
  const routines = useRecords((tables) => tables.routines.records);
  const guardEntitlement = useEntitlementGuard();
  const actions = useRoutineActions();
  const [menuRoutine, setMenuRoutine] = useState<Routine>();

  const openNewRoutine = (params?: RootStackParams['RoutineEditor']) =>
    guardEntitlement(() => navigation.navigate('RoutineEditor', params));

  function closeMenuAndRun(action: (routine: Routine) => unknown) {
    setMenuRoutine(undefined);
    if (menuRoutine) action(menuRoutine);
  }

  return (
    <Screen
      title="Routines"
      headerRight={
        <IconButton
          icon="add"
          label="New routine"
          variant="accent"
          onPress={() => openNewRoutine()}
        />
      }
    >
      {routines.length === 0 && (
        <EmptyState
          icon="repeat"
          title="No routines yet"
          message="A routine puts its steps on Today and reminds you when they are due."
          action={{ label: 'Create a routine', onPress: () => openNewRoutine() }}
        />
      )}
      {routines.map((routine) => (
        <RoutineCard
          key={routine.id}
          routine={routine}
          onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
          onOpenMenu={() => setMenuRoutine(routine)}
        />
      ))}

      <Section
        title="Start from a template"
        footnote="Templates contain no doses. You can change every step."
      >
        <RowGroup>
          {STARTER_ROWS.map(({ id, icon, caption }) => (
            <ListRow
              key={id}
              icon={icon}
              title={STARTER_LAYOUTS[id].name}
              caption={caption}
              onPress={() => openNewRoutine({ starterLayoutId: id })}
            />
          ))}
        </RowGroup>
      </Section>

      {menuRoutine && (
        <Sheet visible title={menuRoutine.name} onClose={() => setMenuRoutine(undefined)}>
          <View>
            <ListRow
              flush
              chevron={false}
              icon={menuRoutine.active ? 'pause-outline' : 'play-outline'}
              title={menuRoutine.active ? 'Pause' : 'Resume'}
              caption={
                menuRoutine.active
                  ? 'No further steps fall due until you resume'
                  : 'Dose phases continue where they stopped'
              }
              onPress={() => closeMenuAndRun(actions.toggleActive)}
            />
            <ListRow
              flush
              chevron={false}
              icon="copy-outline"
              title="Duplicate"
              caption="Opens a copy that starts today"
              onPress={() => closeMenuAndRun(({ id }) => openNewRoutine({ copyOfRoutineId: id }))}
            />
            <ListRow
              flush
              chevron={false}
              destructive
              icon="trash-outline"
              title="Delete"
              caption="Your history stays"
              onPress={() => closeMenuAndRun(actions.confirmDelete)}
            />
          </View>
        </Sheet>
      )}
    </Screen>
  );
}
