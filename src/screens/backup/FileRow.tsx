import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormatter } from '@/hooks/useFormatter';
import type { TemporaryFile } from '@/services/fileExchange/FileExchange';
import { joinCaption } from '@/strings/createFormatter';
import { formatFileSize } from '@/strings/formatFileSize';

export function FileRow({ file }: { file: TemporaryFile }) {
  const size = formatFileSize(file.sizeBytes, useFormatter());
  return (
    <RowGroup>
      <ListRow
        icon="document-lock-outline"
        title={file.name}
        caption={joinCaption('Encrypted', size)}
      />
    </RowGroup>
  );
}
