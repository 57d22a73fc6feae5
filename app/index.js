import { registerRootComponent } from 'expo';
import { App } from './src/App';
import './src/lib/duty/positionTask';
import { watchCrashes } from './src/lib/watchCrashes';

watchCrashes();
registerRootComponent(App);
