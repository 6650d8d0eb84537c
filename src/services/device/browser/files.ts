import { refuse } from '@docketwell/domain';
import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../../../types/device';
import { downloadRefusal } from '../common/downloadRefusal';
import { extensionsOf } from '../common/fileTypes';
import { createBrowserFile, discardKept, fromChosenFile, openKept } from './browserFile';

export const files: Files = {
  sources: ['files'],
  imageTypes: ['image/jpeg', 'image/png', 'image/webp', 'image/gif'],
  handOverLabel: 'Download',
  openKept,
  discardKept,

  async pick(_source, { mimeTypes, multiple }) {
    // With types alone, the dialog hides the files whose type this computer does not know.
    const type = [...mimeTypes, ...extensionsOf(mimeTypes)];
    const assets = (await getDocumentAsync({ type, multiple, base64: false })).assets ?? [];
    for (const { uri } of assets) URL.revokeObjectURL(uri);
    return assets.flatMap(({ file }) => (file ? [fromChosenFile(file)] : []));
  },

  async download({ url, headers, name, mimeType, signal, onProgress }) {
    const { status, data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    return status === 200 ? createBrowserFile(data, name, mimeType) : refuse(downloadRefusal(status));
  },
};
