import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { undoImport, type RecordCounts } from '@/importExport/import/importActions';

import { describeCounts } from './importMessages';

/** Returns a function that undoes an import after a confirmation. */
export function useUndoImport(onUndone?: () => void) {
  const context = useAppContext();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const showToast = useToast();

  return useAction(async (importId: string, counts: RecordCounts) => {
    const isConfirmed = await confirm({
      title: 'Undo this import?',
      message: `This removes ${describeCounts(counts, formatter)}. Any session you’ve edited since stays.`,
      confirmLabel: 'Remove them',
      destructive: true,
    });
    if (!isConfirmed) return;
    await undoImport(context, importId);
    showToast({ message: 'Import undone' });
    onUndone?.();
  }).run;
}
