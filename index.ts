import { launch } from './App';
import { createPhoneDevice } from './src/services/device/phone';
import { createCrashlyticsReporter } from './src/services/device/phone/crashlytics';
import { builtServerUrl } from './src/services/serverUrl';

const serverUrl = builtServerUrl();

launch(serverUrl, { crashes: createCrashlyticsReporter(), ...createPhoneDevice(serverUrl) });
