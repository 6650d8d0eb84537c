import { refuse, type Problem } from '@docketwell/domain';
import { lightFormat } from 'date-fns/lightFormat';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { DeviceFile, Files, FileSource } from '../../../../types/device';
import { mimeTypeOf } from '../../common/fileTypes';
import { contentIn, createTemporaryFolder } from './folders';
import { temporaryFile } from './phoneFile';

type PickOptions = Parameters<Files['pick']>[1];

interface PickedCopy {
  uri: string;
  name: string;
  mimeType?: string;
}

const CAMERA_DENIED: Problem = {
  status: 403,
  code: 'camera_denied',
  message: 'Docketwell may not use the camera. Allow it in your phone’s settings.',
};

// Print stays sharp, at a fraction of the bytes to send over a poor connection.
const PHOTO_QUALITY = 0.8;

const PICKERS: Record<FileSource, (options: PickOptions) => Promise<PickedCopy[]>> = {
  async files({ mimeTypes, multiple }) {
    // Android knows a CSV by an older type.
    const type = mimeTypes.includes('text/csv') ? [...mimeTypes, 'text/comma-separated-values'] : [...mimeTypes];
    const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory: true });
    return assets ?? [];
  },

  async photos({ multiple }) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: PHOTO_QUALITY,
      allowsMultipleSelection: multiple,
      // JPEG in place of HEIC, which colleagues' browsers cannot draw.
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return (assets ?? []).map(({ uri, fileName }) => photoAt(uri, fileName?.replace(/\.\w+$/, '')));
  },

  async camera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) refuse(CAMERA_DENIED);
    const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: PHOTO_QUALITY });
    return (assets ?? []).map(({ uri }) => photoAt(uri));
  },
};

export async function pick(source: FileSource, options: PickOptions): Promise<DeviceFile[]> {
  const copies = await PICKERS[source](options);
  return Promise.all(copies.map(adopt));
}

/** The extension is the copy's, since the picker may have converted the photo. */
function photoAt(uri: string, stem = `Photo ${lightFormat(new Date(), 'yyyy-MM-dd HH.mm.ss')}`): PickedCopy {
  return { uri, name: stem + new File(uri).extension };
}

async function adopt({ uri, name, mimeType: declaredType }: PickedCopy): Promise<DeviceFile> {
  const mimeType = mimeTypeOf(name, declaredType);
  const folder = createTemporaryFolder('picked');
  await new File(uri).move(contentIn(folder, mimeType));
  return temporaryFile(folder, name, mimeType);
}
