import { useNavigation } from '@react-navigation/native';

import type { Session } from '@/domain/records/session';
import { selectVialToReplace } from '@/store/vialReplacement';

import { useAppContext } from './useAppContext';

/**
 * Returns a function to call after a save has closed its form. It offers to move the steps of a
 * vial that `session` has finished or replaced, and otherwise does nothing.
 */
export function useMoveStepsOffer(): (session: Session) => void {
  const navigation = useNavigation();
  const { store } = useAppContext();

  return (session) => {
    const vial = selectVialToReplace(store.getState(), session);
    if (vial) navigation.navigate('MoveSteps', { vialId: vial.id });
  };
}
