import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import type { Routine } from '@/domain/records/routine';
import { useAppContext } from '@/hooks/useAppContext';
import { deleteRoutine, setRoutineActive } from '@/store/routineActions';

export function useRoutineActions() {
  const context = useAppContext();
  const confirm = useConfirm();
  const showToast = useToast();

  const toggleActive = useAction(async ({ id, active }: Routine) => {
    await setRoutineActive(context, id, !active);
    showToast({ message: active ? 'Routine paused' : 'Routine resumed' });
  });
  const remove = useAction(async ({ id }: Routine) => {
    await deleteRoutine(context, id);
    showToast({ message: 'Routine deleted' });
  });

  /** Resolves to whether the routine was deleted. */
  async function confirmDelete(routine: Routine): Promise<boolean> {
    const isConfirmed = await confirm({
      title: `Delete ${routine.name}?`,
      message:
        'Its upcoming steps, reminders and calendar events are removed. Everything you logged stays in your history.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    return isConfirmed && remove.run(routine);
  }

  return { toggleActive: toggleActive.run, confirmDelete };
}
