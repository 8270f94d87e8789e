import { registerRootComponent } from 'expo';
import './global.css';
import './src/services/guidance/entry';
import { App } from './src/App';

registerRootComponent(App);
