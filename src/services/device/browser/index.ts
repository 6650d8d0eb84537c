import type { Device } from '../../../types/device';
import { createAsyncStorageStore } from '../common/asyncStorageStore';
import { createBoundedStore } from '../common/boundedStore';
import { DateInput } from './DateInput';
import { DropZone } from './DropZone';
import { files } from './files';
import { PdfView } from './pdf/PdfView';
import { CACHE_PREFIX, VAULT_PREFIX } from './storageKeys';
import { tabs } from './tabs';
import { createTabStore } from './tabStore';
import { tokens } from './tokens';
import { watchOnline } from './watchOnline';

// Safari gives a tab 5 MB, at up to two bytes a character.
const CACHE_CHARACTERS = 2_000_000;

export function createBrowserDevice(): Device {
  return {
    tokens,
    cache: createBoundedStore(createTabStore(CACHE_PREFIX), CACHE_CHARACTERS),
    vault: createAsyncStorageStore(VAULT_PREFIX),
    files,
    watchOnline,
    PdfView,
    DateInput,
    DropZone,
    tabs,
    showScheme: (scheme) => void (document.documentElement.style.colorScheme = scheme),
  };
}
