import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';

interface ProblemScreenProps {
  icon: IconName;
  title: string;
  message: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout of the screens that replace the whole app. */
export function ProblemScreen({ footer, children, ...problem }: ProblemScreenProps) {
  return (
    <Screen title="Stipple" leading="none" footer={footer}>
      <EmptyState {...problem} />
      {children}
    </Screen>
  );
}
