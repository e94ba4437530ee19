import { useState } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routeParams';
import { selectInitialInput, type SessionSource } from '@/store/sessionPrefill';

import { SessionFormScreen } from './SessionFormScreen';
import { TreatmentChoiceScreen } from './TreatmentChoiceScreen';

export function SessionEditorScreen({ route }: ScreenProps<'SessionEditor'>) {
  const { store, services } = useAppContext();
  const createInput = (source: SessionSource) =>
    selectInitialInput(store.getState(), { ...route.params, ...source }, services.clock.getNow());
  const [initialInput, setInitialInput] = useState(() => createInput({}));

  return initialInput ? (
    <SessionFormScreen initialInput={initialInput} />
  ) : (
    <TreatmentChoiceScreen
      offersRecent={route.params?.vialId === undefined}
      onChoose={(source) => setInitialInput(createInput(source))}
    />
  );
}
