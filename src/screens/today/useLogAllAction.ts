import { useItemActions } from '@/hooks/useItemActions';
import { useNow } from '@/hooks/useNow';
import { canLogWithOneTap, getBatchEntries, type Checklist } from '@/store/agendaSelectors';

/** `undefined` unless the action would log at least two steps. */
export function useLogAllAction(
  checklist: Checklist | undefined,
): { label: string; onPress: () => void } | undefined {
  const now = useNow();
  const { log } = useItemActions();
  const items = checklist ? getBatchEntries(checklist, now).map(({ item }) => item) : [];
  if (!checklist || items.length < 2) return undefined;

  const leavesLaterSteps = items.length < checklist.entries.filter(canLogWithOneTap).length;
  return {
    label: leavesLaterSteps ? `Log next ${items.length}` : 'Log all',
    onPress: () => log(items),
  };
}
