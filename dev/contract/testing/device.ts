import { refuse } from '@docketwell/domain';
import { downloadRefusal } from '../../../src/services/device/common/downloadRefusal';
import { pngFile } from '../../testing/files';

export function deviceFile({ name, bytes } = pngFile(), mimeType = 'image/png') {
  return {
    name,
    mimeType,
    sizeBytes: bytes.length,
    uri: `data:${mimeType};base64,${bytes.toString('base64')}`,
    appendTo: (form, field) => form.append(field, new Blob([bytes]), name),
  };
}

/** As much of a phone as the API client uses. */
export function createDevice(signedIn = null) {
  return {
    tokens: {
      usesCookie: false,
      load: async () => signedIn,
      save: async (next) => void (signedIn = next),
      clear: async () => void (signedIn = null),
    },
    files: {
      async download({ url, headers, signal, name, mimeType }) {
        const response = await fetch(url, { headers, signal });
        if (!response.ok) refuse(downloadRefusal(response.status));
        return deviceFile({ name, bytes: Buffer.from(await response.arrayBuffer()) }, mimeType);
      },
    },
  };
}
