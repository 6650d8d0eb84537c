import type { BrowserTabs } from '../../../types/device';
import { onWindowEvent } from './onWindowEvent';
import { USER_ID_KEY, VAULT_PREFIX } from './storageKeys';

export const tabs: BrowserTabs = {
  inTurn: async (name, work) => await navigator.locks.request(`docketwell:${name}`, work),
  onUserChange: (listener) => onSharedWrite(USER_ID_KEY, listener),
  onVaultChange: (listener) => onSharedWrite(VAULT_PREFIX, () => listener()),
  askBeforeClosing: () => onWindowEvent('beforeunload', (event) => event.preventDefault()),
};

function onSharedWrite(prefix: string, listener: (value: string | null) => void): () => void {
  return onWindowEvent('storage', ({ key, newValue }) => {
    // A null key means that the whole storage was cleared.
    if (key === null || key.startsWith(prefix)) listener(newValue);
  });
}
