import { Platform } from 'react-native';
import type { Files } from '../../../../types/device';
import { promised } from '../../common/promised';
import { download } from './download';
import { deleteTemporaryFolders } from './folders';
import { discardKept, openKept } from './phoneFile';
import { pick } from './pick';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

export function createFiles(): Files {
  // Whatever was open or shared when the app last stopped.
  deleteTemporaryFolders('picked');
  deleteTemporaryFolders('downloaded');

  return {
    sources: ['files', 'photos', 'camera'],
    imageTypes: Platform.OS === 'ios' ? [...IMAGE_TYPES, 'image/heic', 'image/tiff'] : IMAGE_TYPES,
    handOverLabel: 'Share',
    pick,
    openKept: (id, facts) => promised(() => openKept(id, facts)),
    discardKept: (id) => promised(() => discardKept(id)),
    download,
    clearTemporary: (kind) => promised(() => deleteTemporaryFolders(kind)),
  };
}
