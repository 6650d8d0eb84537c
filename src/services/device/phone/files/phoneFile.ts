import { File, type Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DeviceFile, FileFacts } from '../../../../types/device';
import { contentIn, createTemporaryFolder, deleteFolder, keptFolder } from './folders';

// A file system allows 255 bytes, and a character takes up to four.
const LONGEST_STEM = 60;

export function temporaryFile(folder: Directory, name: string, mimeType: string): DeviceFile {
  return { ...fileAt(contentIn(folder, mimeType), name, mimeType), release: () => deleteFolder(folder) };
}

export function openKept(id: string, { name, mimeType }: FileFacts): DeviceFile | null {
  const content = contentIn(keptFolder(id), mimeType);
  return content.exists ? { ...fileAt(content, name, mimeType), release: () => undefined } : null;
}

export function discardKept(id: string): void {
  deleteFolder(keptFolder(id));
}

function fileAt(content: File, name: string, mimeType: string): Omit<DeviceFile, 'release'> {
  const { uri, size } = content;

  return {
    name,
    mimeType,
    sizeBytes: size,
    uri,

    // React Native streams a part of this shape from disk. The DOM's types know only Blobs.
    appendTo: (form, field) => form.append(field, { uri, name, type: mimeType } as unknown as Blob),

    async handOver() {
      // A copy, under its real name: the other app may read it after this file is released.
      const copy = new File(createTemporaryFolder('downloaded'), nameOnDisk(name));
      await content.copy(copy);
      await shareAsync(copy.uri, { mimeType, dialogTitle: name });
    },

    async keepAs(id) {
      const folder = keptFolder(id);
      folder.create({ intermediates: true, idempotent: true });
      await content.copy(contentIn(folder, mimeType), { overwrite: true });
    },
  };
}

/** A name comes from whoever uploaded the file, and must stay one path segment. */
function nameOnDisk(name: string): string {
  const plain = name.replace(/[\\/:*?"<>|%#[\]{}^`\p{Cc}]|^[\s.]+/gu, '_');
  const extension = /\.\w{1,8}$/.exec(plain)?.[0] ?? '';
  const stem = Array.from(plain.slice(0, plain.length - extension.length));
  return stem.slice(0, LONGEST_STEM).join('') + extension;
}
