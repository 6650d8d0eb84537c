import { oneAtATime } from '@docketwell/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const SECRET_NAMES = ['tokens', 'user', 'storageKey'] as const;
const LAUNCHED_KEY = 'launched';

type SecretName = (typeof SECRET_NAMES)[number];

export interface Secrets {
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, value: string): Promise<void>;
  erase(name: SecretName): Promise<void>;
}

export function createSecrets(): Secrets {
  // A token refresh can finish after the screen has locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const inTurn = oneAtATime();

  /** The iOS keychain outlives an uninstall, and would sign the previous user in again. */
  async function forgetEarlierInstall(): Promise<void> {
    if (await AsyncStorage.getItem(LAUNCHED_KEY)) return;
    for (const name of SECRET_NAMES) await SecureStore.deleteItemAsync(name, options);
    await AsyncStorage.setItem(LAUNCHED_KEY, 'yes');
  }

  function ofThisInstall<Result>(work: () => Promise<Result>): Promise<Result> {
    return inTurn(() => forgetEarlierInstall().then(work));
  }

  return {
    read: (name) => ofThisInstall(() => SecureStore.getItemAsync(name, options)),
    write: (name, value) => ofThisInstall(() => SecureStore.setItemAsync(name, value, options)),
    erase: (name) => ofThisInstall(() => SecureStore.deleteItemAsync(name, options)),
  };
}
