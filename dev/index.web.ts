import { launch } from '../App';
import { createBrowserDevice } from '../src/services/device/browser';
import { builtServerUrl } from '../src/services/serverUrl';
import { consoleCrashReporter } from './app/consoleCrashReporter';
import { consoleReminders } from './app/consoleReminders';

// With --lan the address is the phone's way in. The sign-in cookie needs the page's own host.
const server = new URL(builtServerUrl());
server.hostname = location.hostname;

launch(server.origin, { ...createBrowserDevice(), crashes: consoleCrashReporter, reminders: consoleReminders });
