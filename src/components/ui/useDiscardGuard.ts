import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './useConfirm';

export const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/**
 * While `isDirty`, asks before the screen is left by a button, a swipe or Android's back button.
 * Returns `leaveScreen`, which runs `navigate` (by default, going back) without asking.
 */
export function useDiscardGuard(isDirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaving = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaving.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return (navigate = () => navigation.goBack()) => {
    isLeaving.current = true;
    navigate();
  };
}
