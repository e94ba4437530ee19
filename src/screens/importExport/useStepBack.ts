import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Makes Android's back button and the iOS back swipe return one step instead of leaving. */
export function useStepBack(onBack: () => void, isEnabled = true): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });
}
