import { registerRootComponent } from 'expo';
import { App } from './src/App';
import './src/lib/duty/positionTask';

registerRootComponent(App);
