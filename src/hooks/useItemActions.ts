import { useNavigation } from '@react-navigation/native';

import { playHaptic } from '@/components/ui/haptics';
import { useAction } from '@/components/ui/useAction';
import { useToast } from '@/components/ui/useToast';
import { waitForRender } from '@/components/ui/waitForRender';
import { toLocalDate } from '@/domain/localDate';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import { logItems, skipItems, snoozeItems, unskipItems } from '@/store/scheduleItemActions';
import { deleteSessions } from '@/store/sessionActions';
import { joinCaption } from '@/strings/createFormatter';

import { useAppContext } from './useAppContext';
import { useEntitlementGuard } from './useEntitlementGuard';
import { useFormatter } from './useFormatter';

type Items = readonly ScheduleItem[];

const getIds = (records: readonly { id: string }[]) => records.map(({ id }) => id);

function describeSubject(items: Items): string {
  return items.length === 1 && items[0] ? items[0].title : `${items.length} steps`;
}

/**
 * Item actions with their toasts. A hook instance runs one action at a time, so each row calls it
 * for itself: quick taps on different rows must all be saved.
 */
export function useItemActions() {
  const context = useAppContext();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const guardEntitlement = useEntitlementGuard();
  const showToast = useToast();
  const { run, isPending } = useAction((task: () => Promise<void>) => task());
  const { clock } = context.services;

  function offerUndo(message: string, undo: () => Promise<void>): void {
    showToast({ message, action: { label: 'Undo', onPress: () => run(undo) } });
  }

  async function log(items: Items): Promise<void> {
    // The pending check mark renders before the commit validates and serializes.
    await waitForRender();
    const sessions = await logItems(context, getIds(items));
    const [firstSession] = sessions;
    if (!firstSession) return;
    const loggedItems = items.filter(({ id }) =>
      sessions.some((session) => session.scheduleItemId === id),
    );
    const today = toLocalDate(clock.getNow());
    const isBackdated = toLocalDate(firstSession.occurredAt) !== today;
    playHaptic('success');
    offerUndo(
      joinCaption(
        `${describeSubject(loggedItems)} logged`,
        isBackdated && formatter.formatDateTime(firstSession.occurredAt, today),
      ),
      () => deleteSessions(context, getIds(sessions)),
    );
  }

  async function skip(items: Items): Promise<void> {
    await skipItems(context, getIds(items));
    offerUndo(`${describeSubject(items)} skipped`, () => unskipItems(context, getIds(items)));
  }

  async function snooze(items: Items, durationMs: number): Promise<void> {
    const snoozedUntil = clock.getNow() + durationMs;
    await snoozeItems(context, getIds(items), snoozedUntil);
    showToast({ message: `Snoozed until ${formatter.formatTime(snoozedUntil)}` });
  }

  return {
    isPending,
    openForm: (item: ScheduleItem) =>
      guardEntitlement(() => navigation.navigate('SessionEditor', { scheduleItemId: item.id })),
    log: (items: Items) => guardEntitlement(() => run(() => log(items))),
    skip: (items: Items) => run(() => skip(items)),
    unskip: (items: Items) => run(() => unskipItems(context, getIds(items))),
    snooze: (items: Items, durationMs: number) => run(() => snooze(items, durationMs)),
  };
}
