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
      <Text color="secondaryText">Only this code opens your backups, and nobody can reset it.</Text>
      <RecoveryCodeCard recoveryKey={recoveryKey} />
      <Banner
        tone="warning"
        title="Write it down or use a password manager"
        message="If you lose both this phone and the code, your backups can’t be opened."
      />
    </Screen>
  );
}
