import { MINUTE_MS } from '@docketwell/domain';
import { createStore, del, get, set } from 'idb-keyval';
import type { DeviceFile, FileFacts } from '../../../types/device';
import { mimeTypeOf } from '../common/fileTypes';
import { promised } from '../common/promised';

const keptBytes = createStore('docketwell', 'keptFiles');

interface BrowserFile extends DeviceFile {
  blob: Blob;
}

export function createBrowserFile(content: BlobPart, name: string, mimeType: string): BrowserFile {
  const blob = new Blob([content], { type: mimeType });
  let objectUrl: string | undefined;

  return {
    blob,
    name,
    mimeType,
    sizeBytes: blob.size,

    // Made on demand, since an object URL holds the bytes in memory until it is revoked.
    get uri() {
      return (objectUrl ??= URL.createObjectURL(blob));
    },

    appendTo: (form, field) => form.append(field, blob, name),
    handOver: () => promised(() => saveToDisk(blob, name)),
    // The bytes, since a picked Blob only points at a file that its owner may move or edit.
    keepAs: async (id) => set(id, await blob.arrayBuffer(), keptBytes),

    release() {
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrl = undefined;
    },
  };
}

/** Every file in a browser is made above. Its `uri` cannot be fetched under the content security policy. */
export function contentOf(file: DeviceFile): Blob {
  return (file as BrowserFile).blob;
}

export function fromChosenFile(file: File): DeviceFile {
  return createBrowserFile(file, file.name, mimeTypeOf(file.name, file.type));
}

export async function openKept(id: string, { name, mimeType }: FileFacts): Promise<DeviceFile | null> {
  const bytes = await get<ArrayBuffer>(id, keptBytes);
  return bytes ? createBrowserFile(bytes, name, mimeType) : null;
}

export function discardKept(id: string): Promise<void> {
  return del(id, keptBytes);
}

function saveToDisk(blob: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  // A browser does not say when it has finished reading the link.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
