import { registerRootComponent } from 'expo';
import { App } from './App';
import './services/alerts/push/background';

registerRootComponent(App);
