import { launch } from './App';
import { createBrowserDevice } from './src/services/device/browser';

launch(location.origin, createBrowserDevice());
