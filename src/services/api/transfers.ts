import { API_PATH, ProblemError, refuse } from '@docketwell/domain';
import axios from 'axios';
import type { Transfer } from '../../types/api';
import type { DeviceFile, Files } from '../../types/device';
import { NO_ANSWER } from '../../utils/problems';
import type { WithToken } from './auth';
import type { Http } from './http';

const STALL_MS = 60_000;

interface Upload {
  url: string;
  fields: Record<string, string | boolean | undefined>;
  file: DeviceFile;
  idempotencyKey?: string;
}

interface Download {
  url: string;
  params?: object;
  name: string;
  mimeType: string;
}

export interface Transfers {
  upload<Result>(upload: Upload, transfer: Transfer): Promise<Result>;
  download(download: Download, transfer?: Transfer): Promise<DeviceFile>;
}

/** A transfer may take as long as it needs, provided that it keeps moving. */
async function untilStalled<Result>(
  transfer: Transfer,
  run: (watched: Required<Omit<Transfer, 'patienceMs'>>) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const { patienceMs = STALL_MS } = transfer;
  let deadline = setTimeout(abort, patienceMs);
  transfer.signal?.addEventListener('abort', abort);
  if (transfer.signal?.aborted) abort();

  try {
    return await run({
      signal: controller.signal,
      onProgress(bytes) {
        clearTimeout(deadline);
        deadline = setTimeout(abort, patienceMs);
        transfer.onProgress?.(bytes);
      },
    });
  } catch (error) {
    if (controller.signal.aborted) refuse({ status: 0, code: 'stalled', message: 'The transfer stopped moving.' });
    throw error instanceof ProblemError ? error : new ProblemError(NO_ANSWER);
  } finally {
    clearTimeout(deadline);
    transfer.signal?.removeEventListener('abort', abort);
  }
}

export function createTransfers(serverUrl: string, http: Http, withToken: WithToken, files: Files): Transfers {
  return {
    upload({ url, fields, file, idempotencyKey }, transfer) {
      const data = new FormData();
      for (const [field, value] of Object.entries(fields)) if (value !== undefined) data.append(field, String(value));
      file.appendTo(data, 'file');
      // React Native needs the type stated; in a browser axios drops it again, so that the boundary gets added.
      const headers = { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': idempotencyKey };

      return untilStalled(transfer, ({ signal, onProgress }) =>
        http.send({
          method: 'post',
          url,
          data,
          headers,
          signal,
          timeout: 0,
          onUploadProgress: ({ loaded }) => onProgress(loaded),
        }),
      );
    },

    download({ url, params, ...file }, transfer = {}) {
      const address = axios.getUri({ url: serverUrl + API_PATH + url, params });
      return untilStalled(transfer, (watched) =>
        withToken((token) =>
          files.download({ ...file, ...watched, url: address, headers: { Authorization: `Bearer ${token}` } }),
        ),
      );
    },
  };
}
