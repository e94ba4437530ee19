import { useNavigation } from '@react-navigation/native';

import { toLocalDate } from '@/domain/localDate';
import { selectVialSteps } from '@/store/stepSelectors';
import { selectVialState } from '@/store/vialSelectors';

import { useAppContext } from './useAppContext';

/**
 * Returns a function to call after a save has closed its form. It offers to move the vial's steps
 * if the vial is now empty, and otherwise does nothing.
 */
export function useMoveStepsOffer(): (vialId: string | undefined) => void {
  const navigation = useNavigation();
  const { services, store } = useAppContext();

  return (vialId) => {
    const tables = store.getState();
    const vial = tables.vials.getById(vialId);
    if (!vial || selectVialSteps(tables, vial.id).length === 0) return;
    const { status } = selectVialState(tables, vial, toLocalDate(services.clock.getNow()));
    if (status === 'empty') navigation.navigate('MoveSteps', { vialId: vial.id });
  };
}
