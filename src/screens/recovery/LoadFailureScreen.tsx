import { SystemAppearance } from '@/components/SystemAppearance';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import type { LoadResult } from '@/store/loadRecords';

import { ProblemScreen } from './ProblemScreen';
import { RecoveryScreen } from './RecoveryScreen';

interface LoadFailureScreenProps {
  failure: Exclude<LoadResult, { status: 'loaded' }>;
  onLoad: (result: LoadResult) => void;
}

export function LoadFailureScreen({ failure, onLoad }: LoadFailureScreenProps) {
  return (
    <OverlayProvider>
      <SystemAppearance />
      {failure.status === 'failed' ? (
        <RecoveryScreen plan={failure.recoveryPlan} onLoad={onLoad} />
      ) : (
        <ProblemScreen
          icon="arrow-up-circle-outline"
          title="Update Stipple"
          message="A newer version of Stipple saved your records. They are untouched, and will open once you update the app."
        />
      )}
    </OverlayProvider>
  );
}
