import type { Api, RecordsApi } from '../../types/api';
import type { Device } from '../../types/device';
import { accountCalls } from './accounts';
import { agendaCalls } from './agenda';
import { createAuth } from './auth';
import { connect } from './connection';
import { documentCalls } from './documents';
import { createHttp } from './http';
import { legalCalls } from './legal';
import { listenForHints } from './live';
import { medicalCalls } from './medical';
import { recordCalls } from './records';
import { createTransfers } from './transfers';

export function createApi(
  serverUrl: string,
  device: Pick<Device, 'tokens' | 'tabs' | 'files'>,
): { api: Api; records: RecordsApi } {
  const send = connect(serverUrl, device.tokens.usesCookie);
  const { auth, withToken } = createAuth(send, device);
  const http = createHttp(send, withToken);
  const transfers = createTransfers(serverUrl, http, withToken, device.files);

  return {
    api: {
      auth,
      listen: (listener) => listenForHints(serverUrl, withToken, listener),
      ...accountCalls(http),
      ...legalCalls(http),
      ...documentCalls(http, transfers),
      ...medicalCalls(http),
      ...agendaCalls(http),
    },
    records: recordCalls(http, transfers),
  };
}
