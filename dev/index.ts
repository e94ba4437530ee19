import { registerRootComponent } from 'expo';

import { DevelopmentApp } from './DevelopmentApp';
import './preview/coveredScreens.css';

registerRootComponent(DevelopmentApp);
