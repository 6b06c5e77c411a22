import { registerRootComponent } from 'expo';
import { App } from './app/App.jsx';
import { location } from './device/index.js';
import { services } from './services/index.js';

// At module scope, because the system may start the bundle for this task alone.
location.defineTask(services.onTaskFixes);

registerRootComponent(App);
