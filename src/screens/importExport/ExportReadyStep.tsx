import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/useToast';
import { useFileExport } from '@/hooks/useFileExport';
import { useFormatter } from '@/hooks/useFormatter';
import type { ExportFile } from '@/importExport/export/writeExportFile';
import { formatFileSize } from '@/strings/formatFileSize';

import { useStepBack } from './useStepBack';

export function ExportReadyStep({ file, onBack }: { file: ExportFile; onBack: () => void }) {
  const formatter = useFormatter();
  const showToast = useToast();
  useStepBack(onBack);

  const { saveFile, shareFile } = useFileExport(file.uri, file.type, {
    onSaved: () => showToast({ message: 'File saved' }),
  });

  return (
    <Screen
      title="Export"
      onBack={onBack}
      footer={
        <>
          <Button
            label="Share"
            icon="share-outline"
            disabled={saveFile.isPending}
            onPress={shareFile.run}
          />
          <Button
            label="Save to a folder"
            icon="folder-outline"
            variant="secondary"
            loading={saveFile.isPending}
            disabled={shareFile.isPending}
            onPress={saveFile.run}
          />
        </>
      }
    >
      <EmptyState
        icon="checkmark"
        title="Your file is ready"
        message="Share or save it now. Stipple doesn’t keep a copy."
      />
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          caption={formatFileSize(file.sizeBytes, formatter)}
        />
      </RowGroup>
      <Banner
        tone="neutral"
        icon="lock-open-outline"
        message="It isn’t encrypted. Anyone who has the file can read it."
      />
    </Screen>
  );
}
