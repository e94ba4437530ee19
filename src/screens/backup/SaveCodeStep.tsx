import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { RecoveryKey } from '@/importExport/backup/recoveryCode';

import { RecoveryCodeCard } from './RecoveryCodeCard';

interface SaveCodeStepProps {
  recoveryKey: RecoveryKey;
  onConfirm: () => unknown;
  onBack: () => void;
}

export function SaveCodeStep({ recoveryKey, onConfirm, onBack }: SaveCodeStepProps) {
  const [hasSavedCode, setHasSavedCode] = useState(false);
  return (
    <Screen
      title="Your recovery code"
      onBack={onBack}
      footer={
        <>
          <Checkbox
            showsLabel
            label="I’ve saved this code outside this phone"
            checked={hasSavedCode}
            onChange={setHasSavedCode}
          />
          <Button label="Continue" disabled={!hasSavedCode} onPress={onConfirm} />
        </>
      }
    >
      <Text color="secondaryText">
        This code opens all your backups. Put it in a password manager, or write it down.
      </Text>
      <RecoveryCodeCard recoveryKey={recoveryKey} />
      <Banner
        tone="warning"
        title="Nobody can reset it"
        message="If you lose both this phone and the code, your backups can’t be opened."
      />
    </Screen>
  );
}
