import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import type { Vial } from '@/domain/records/vial';
import { useAppContext } from '@/hooks/useAppContext';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { selectVialSteps } from '@/store/stepSelectors';
import type { Tables } from '@/store/tables';
import { deleteVial, setVialDiscarded } from '@/store/vialActions';
import { selectVialSessions } from '@/store/vialSelectors';
import type { Formatter } from '@/strings/createFormatter';

function describeDeletion(tables: Tables, vialId: string, formatter: Formatter): string {
  const sessionCount = selectVialSessions(tables, vialId).length;
  const stepCount = selectVialSteps(tables, vialId).length;
  const uses = [
    sessionCount > 0 && formatter.formatCount(sessionCount, 'session'),
    stepCount > 0 && formatter.formatCount(stepCount, 'routine step'),
  ].filter(Boolean);
  return uses.length > 0
    ? `It is linked to ${uses.join(' and ')}. Every dose is kept, without the link to this vial. This can’t be undone.`
    : 'This can’t be undone.';
}

export function VialCommands({ vial }: { vial: Vial }) {
  const navigation = useNavigation();
  const context = useAppContext();
  const formatter = useFormatter();
  const guardEntitlement = useEntitlementGuard();
  const confirm = useConfirm();
  const showToast = useToast();

  const restore = useAction(() => setVialDiscarded(context, vial.id, false));

  const discard = useAction(async () => {
    await setVialDiscarded(context, vial.id, true);
    showToast({ message: 'Vial discarded', action: { label: 'Undo', onPress: restore.run } });
  });

  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this vial?',
      message: describeDeletion(context.store.getState(), vial.id, formatter),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteVial(context, vial.id);
    navigation.goBack();
  });

  return (
    <RowGroup>
      <ListRow
        icon="copy-outline"
        title="Add another like this"
        onPress={() =>
          guardEntitlement(() => navigation.navigate('VialEditor', { copyOfVialId: vial.id }))
        }
      />
      {vial.discardedAt === undefined ? (
        <ListRow
          icon="archive-outline"
          aria-label="Discard vial"
          title="Discard vial"
          caption="Moves it to Finished and keeps its history"
          chevron={false}
          onPress={discard.run}
        />
      ) : (
        <ListRow
          icon="arrow-undo-outline"
          title="Restore vial"
          chevron={false}
          onPress={restore.run}
        />
      )}
      <ListRow
        icon="trash-outline"
        title="Delete vial"
        destructive
        chevron={false}
        onPress={remove.run}
      />
    </RowGroup>
  );
}
