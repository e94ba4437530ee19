import { Component, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { BackupFlow } from '@/screens/backup/BackupFlow';

import { ProblemScreen } from './ProblemScreen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <OverlayProvider>
        <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
      </OverlayProvider>
    );
  }
}

function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  const [isExporting, setIsExporting] = useState(false);
  if (isExporting) return <BackupFlow onClose={() => setIsExporting(false)} />;
  return (
    <ProblemScreen
      icon="refresh-outline"
      title="Something went wrong"
      message="This screen couldn’t be shown. Everything you saved is still on this phone."
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          <Button
            label="Export a backup"
            variant="secondary"
            onPress={() => setIsExporting(true)}
          />
        </>
      }
    />
  );
}
