import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/components/ui/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useAuthenticate } from '@/hooks/useAuthenticate';
import { useRecords } from '@/hooks/useRecords';
import { selectDeviceState, updateDeviceState } from '@/store/settings';

const DELAY_OPTIONS = [
  { value: 0, label: 'As soon as you leave' },
  { value: 1, label: 'After 1 minute away' },
  { value: 5, label: 'After 5 minutes away' },
];

const NO_PASSCODE_MESSAGE = 'Set a passcode in your phone’s settings, then turn on app lock.';
const FAILED_MESSAGE = 'Your phone couldn’t confirm that it’s you. Try again.';

export function AppLockSettings() {
  const context = useAppContext();
  const authenticate = useAuthenticate();
  const { appLock = false, appLockDelayMinutes = 0 } = useRecords(selectDeviceState);
  const [problem, setProblem] = useState<string>();
  const [isChoosingDelay, setIsChoosingDelay] = useState(false);

  const toggleLock = useAction(async (isOn: boolean) => {
    setProblem(undefined);
    const result = await authenticate(isOn ? 'Turn on app lock' : 'Turn off app lock');
    if (result === 'cancelled') return;
    if (result === 'failed') setProblem(FAILED_MESSAGE);
    else if (result === 'unavailable' && isOn) setProblem(NO_PASSCODE_MESSAGE);
    else await updateDeviceState(context, { appLock: isOn });
  });
  const saveDelay = useAction((minutes: number) =>
    updateDeviceState(context, { appLockDelayMinutes: minutes }),
  );

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="lock-closed-outline"
          title="App lock"
          caption="Face, fingerprint or passcode"
          value={appLock}
          onChange={toggleLock.run}
        />
        {appLock && (
          <ListRow
            icon="timer-outline"
            title="When to lock"
            caption={DELAY_OPTIONS.find(({ value }) => value === appLockDelayMinutes)?.label}
            onPress={() => setIsChoosingDelay(true)}
          />
        )}
      </RowGroup>
      {problem && <Banner tone="warning" message={problem} />}
      <OptionSheet
        visible={isChoosingDelay}
        title="When to lock"
        options={DELAY_OPTIONS}
        value={appLockDelayMinutes}
        onSelect={saveDelay.run}
        onClose={() => setIsChoosingDelay(false)}
      />
    </>
  );
}
