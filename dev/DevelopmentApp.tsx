import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { App } from '@/App';

import { createDevelopmentControls } from './createDevelopmentControls';
import type { DevelopmentControls } from './DevelopmentControls';
import { DevelopmentPanel } from './panel/DevelopmentPanel';

const controlsPromise = createDevelopmentControls();
const isPanelHidden = Platform.OS === 'web' && location.search.includes('panel=hidden');

export function DevelopmentApp() {
  const [controls, setControls] = useState<DevelopmentControls>();
  useEffect(() => void controlsPromise.then(setControls), []);
  return controls && <ControlledApp controls={controls} />;
}

function ControlledApp({ controls }: { controls: DevelopmentControls }) {
  const { launch } = useStore(controls.store);
  return (
    <>
      {launch && <App key={launch.index} services={launch.services} />}
      {!isPanelHidden && <DevelopmentPanel controls={controls} />}
    </>
  );
}
