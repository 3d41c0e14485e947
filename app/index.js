import { registerRootComponent } from 'expo';
import { App } from './App';
import './services/push/background';

registerRootComponent(App);
