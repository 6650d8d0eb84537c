import * as SplashScreen from 'expo-splash-screen';
import type { Device } from '../../../types/device';
import { DateInput } from './DateInput';
import { createFiles } from './files';
import { createOnlineWatcher } from './onlineWatcher';
import { PdfView } from './PdfView';
import { createReminders } from './reminders';
import { createStorage } from './storage';
import { vibrate } from './vibrate';

/** Call it once, before the first render. The splash screen stays until `hideSplash`. */
export function createPhoneDevice(serverUrl: string): Device {
  void SplashScreen.preventAutoHideAsync();

  return {
    ...createStorage(),
    files: createFiles(),
    watchOnline: createOnlineWatcher(serverUrl),
    PdfView,
    DateInput,
    reminders: createReminders(),
    vibrate,
    hideSplash: SplashScreen.hide,
  };
}
