import { ProblemError } from '@docketwell/domain';
import { File } from 'expo-file-system';
import type { DeviceFile, DownloadRequest } from '../../../../types/device';
import { downloadRefusal } from '../../common/downloadRefusal';
import { contentIn, createTemporaryFolder, deleteFolder } from './folders';
import { temporaryFile } from './phoneFile';

export async function download(request: DownloadRequest): Promise<DeviceFile> {
  const { url, headers, name, mimeType, signal, onProgress } = request;
  const folder = createTemporaryFolder('downloaded');
  const part = new File(folder, 'download.part');

  try {
    // A task, since `downloadFileAsync` gives up on Android after ten silent seconds.
    await File.createDownloadTask(url, part, {
      headers,
      signal,
      sessionType: 'foreground',
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    }).downloadAsync();
    await part.move(contentIn(folder, mimeType));
    return temporaryFile(folder, name, mimeType);
  } catch (error) {
    deleteFolder(folder);
    // The library gives a refusal's status only in its message.
    const status = /\bHTTP (\d{3})\b/.exec(String(error))?.[1];
    throw status ? new ProblemError(downloadRefusal(Number(status)), { cause: error }) : error;
  }
}
