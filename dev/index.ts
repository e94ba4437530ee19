import { registerRootComponent } from 'expo';

import { DevelopmentApp } from './DevelopmentApp';

registerRootComponent(DevelopmentApp);
