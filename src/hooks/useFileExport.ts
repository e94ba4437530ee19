import { useAction } from '@/components/ui/useAction';
import type { FileType } from '@/services/fileExchange/FileExchange';

import { useServices } from './useServices';

interface FileExportHandlers {
  /** Not called when the user cancels the directory picker. */
  onSaved: () => unknown;
  /** The share sheet does not report whether the user completed or cancelled it. */
  onShareSheetClosed?: () => unknown;
}

/** The actions that save the temporary file at `uri` to a directory or share it. */
export function useFileExport(
  uri: string,
  type: FileType,
  { onSaved, onShareSheetClosed }: FileExportHandlers,
) {
  const { fileExchange } = useServices();

  const saveFile = useAction(async () => {
    if ((await fileExchange.saveFile(uri)) === 'saved') await onSaved();
  }, 'Couldn’t save there. Choose another folder, or use Share.');

  const shareFile = useAction(async () => {
    await fileExchange.shareFile(uri, type);
    await onShareSheetClosed?.();
  }, 'Couldn’t share the file. Try again, or save it to a folder.');

  return { saveFile, shareFile };
}
