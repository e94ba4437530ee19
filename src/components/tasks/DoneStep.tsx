import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

interface DoneStepProps {
  screenTitle: string;
  title: string;
  message: string;
  onClose: () => void;
  children?: ReactNode;
}

export function DoneStep({ screenTitle, title, message, onClose, children }: DoneStepProps) {
  return (
    <Screen title={screenTitle} leading="none" footer={<Button label="Done" onPress={onClose} />}>
      <EmptyState icon="checkmark" title={title} message={message} />
      {children}
    </Screen>
  );
}
