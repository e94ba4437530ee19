import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { NotificationPermissionStep } from '@/components/reminders/NotificationPermissionStep';
import { useAction } from '@/components/ui/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useRecords } from '@/hooks/useRecords';
import { selectSettings, updateDeviceState } from '@/store/settings';

import { Paywall } from '../paywall/Paywall';
import { NoticeStep } from './NoticeStep';
import { WelcomeStep } from './WelcomeStep';

type Step = 'welcome' | 'notice' | 'notifications' | 'paywall';

const PREVIOUS_STEPS: Partial<Record<Step, Step>> = { notice: 'welcome', paywall: 'notifications' };

/** Only the stored acceptance passes the notice. A restored backup or an earlier run can hold it. */
function resolveStep(requestedStep: Step, isNoticeAccepted: boolean): Step {
  if (!isNoticeAccepted) return requestedStep === 'welcome' ? 'welcome' : 'notice';
  return requestedStep === 'paywall' ? 'paywall' : 'notifications';
}

export function OnboardingScreen() {
  const context = useAppContext();
  const acceptedAt = useRecords((tables) => selectSettings(tables).disclaimerAcceptedAt);
  const [requestedStep, setRequestedStep] = useState<Step>('welcome');
  const step = resolveStep(requestedStep, acceptedAt !== undefined);
  const complete = useAction(() =>
    updateDeviceState(context, { onboardingCompletedAt: context.services.clock.getNow() }),
  );

  useFocusEffect(
    useCallback(() => {
      const previousStep = PREVIOUS_STEPS[step];
      if (!previousStep) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setRequestedStep(previousStep);
        return true;
      });
      return () => subscription.remove();
    }, [step]),
  );

  switch (step) {
    case 'welcome':
      return <WelcomeStep onContinue={() => setRequestedStep('notice')} />;
    case 'notice':
      return <NoticeStep onBack={() => setRequestedStep('welcome')} />;
    case 'notifications':
      return <NotificationPermissionStep onDone={() => setRequestedStep('paywall')} />;
    case 'paywall':
      return <Paywall onClose={() => void complete.run()} />;
  }
}
