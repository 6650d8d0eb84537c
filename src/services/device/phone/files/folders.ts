import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { TemporaryKind } from '../../../../types/device';
import { extensionsOf } from '../../common/fileTypes';

// Where the two pickers put their copies, in case the app stopped before it could move one.
const PICKER_FOLDERS = ['DocumentPicker', 'ImagePicker'];

export function createTemporaryFolder(kind: TemporaryKind): Directory {
  const folder = new Directory(Paths.cache, kind, randomUUID());
  folder.create({ intermediates: true });
  return folder;
}

export function deleteTemporaryFolders(kind: TemporaryKind): void {
  for (const name of kind === 'picked' ? [kind, ...PICKER_FOLDERS] : [kind])
    deleteFolder(new Directory(Paths.cache, name));
}

/** Worked out from the id each time, since iOS moves the app's folders at an update. */
export function keptFolder(id: string): Directory {
  return new Directory(Paths.document, 'keptFiles', id);
}

/** It has an extension because iOS reads a local file's type from that. */
export function contentIn(folder: Directory, mimeType: string): File {
  return new File(folder, `content${extensionsOf([mimeType])[0] ?? '.bin'}`);
}

export function deleteFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}
