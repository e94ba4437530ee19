import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { useOverlayStore } from '@/components/ui/overlayStore';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useToast } from '@/components/ui/useToast';
import { useAppContext } from '@/hooks/useAppContext';
import { useRecords } from '@/hooks/useRecords';
import { deleteAllData, type DeletionPart } from '@/importExport/deleteAllData';

const REMAINDER_SHEET_ID = 'deletionRemainder';

function describeRemainder(part: DeletionPart, healthAppName: string): string {
  switch (part) {
    case 'reminders':
      return 'Some reminders or calendar events remain. Delete the events in your calendar app.';
    case 'healthSamples':
      return `Some entries remain in ${healthAppName}. You can delete Stipple’s data there.`;
    case 'files':
      return 'Some files remain on this phone. Uninstalling Stipple removes them.';
    case 'recoveryCode':
      return 'Your recovery code is still on this phone. Delete all data again to remove it.';
  }
}

/** Mount it only while it is open, so that each opening starts unticked. */
export function DeleteAllSheet({ onClose }: { onClose: () => void }) {
  const context = useAppContext();
  const overlayStore = useOverlayStore();
  const showToast = useToast();
  const healthAppName = context.services.health.appName;
  const hasHealthSamples = useRecords((tables) => tables.healthSyncEntries.records.length > 0);
  const [includesHealthSamples, setIncludesHealthSamples] = useState(false);

  /** Goes through the store because deleting returns to onboarding, which unmounts this sheet. */
  function showRemainder(parts: DeletionPart[]): void {
    const { putSheet, closeSheet } = overlayStore.getState();
    const closeRemainder = () => closeSheet(REMAINDER_SHEET_ID);
    putSheet({
      id: REMAINDER_SHEET_ID,
      status: 'open',
      title: 'Your records are deleted',
      onClose: closeRemainder,
      children: parts.map((part) => (
        <Banner key={part} tone="warning" message={describeRemainder(part, healthAppName)} />
      )),
      footer: <Button label="OK" onPress={closeRemainder} />,
    });
  }

  const deleteAll = useAction(async () => {
    const remainingParts = await deleteAllData(context, { includesHealthSamples });
    if (remainingParts.length > 0) showRemainder(remainingParts);
    else showToast({ message: 'All data deleted' });
  }, 'Couldn’t delete your records. They are still on this phone. Try again.');

  return (
    <Sheet
      visible
      title="Delete all data?"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Delete everything"
            variant="destructive"
            loading={deleteAll.isPending}
            onPress={deleteAll.run}
          />
          <Button
            label="Cancel"
            variant="secondary"
            disabled={deleteAll.isPending}
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="secondaryText">
        This deletes every record and photo on this phone, with Stipple’s reminders and calendar
        events. It can’t be undone, and it doesn’t cancel a subscription.
      </Text>
      <Banner
        tone="warning"
        icon="key-outline"
        title="Your recovery code is erased too"
        message="Backups you’ve saved will open only with your own copy of the code."
      />
      {hasHealthSamples && (
        <Checkbox
          showsLabel
          label={`Also delete Stipple’s entries in ${healthAppName}`}
          checked={includesHealthSamples}
          disabled={deleteAll.isPending}
          onChange={setIncludesHealthSamples}
        />
      )}
    </Sheet>
  );
}
