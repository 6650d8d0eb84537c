import { launch } from '../App';
import { createPhoneDevice } from '../src/services/device/phone';
import { builtServerUrl } from '../src/services/serverUrl';
import { consoleCrashReporter } from './app/consoleCrashReporter';

const serverUrl = builtServerUrl();

launch(serverUrl, { ...createPhoneDevice(serverUrl), crashes: consoleCrashReporter });
