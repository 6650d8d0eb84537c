import { SHEET_MIME_TYPES, type SheetFormat } from '@docketwell/domain';
import type { RecordsApi } from '../../types/api';
import type { DeviceFile } from '../../types/device';
import { path, type Http } from './http';
import type { Transfers } from './transfers';

export function recordCalls(http: Http, { upload, download }: Transfers): RecordsApi {
  const downloadSheet = (url: string, name: string, format: SheetFormat, filter?: object): Promise<DeviceFile> =>
    download({ url, params: { ...filter, format }, name: `${name}.${format}`, mimeType: SHEET_MIME_TYPES[format] });

  return {
    search: (query) => http.get('/search', query),
    overview: () => http.get('/overview'),
    importFile: (kind, file, fields, transfer) => upload({ url: `/imports/${kind}`, fields, file }, transfer),
    template: (kind, format) => downloadSheet(`/imports/${kind}/template`, `${kind}-template`, format),
    exportFile: (kind, format, filter) => downloadSheet(`/exports/${kind}`, kind, format, filter),
    caseFile: ({ id, number }) =>
      download({ url: path`/cases/${id}/file`, name: `${number}.zip`, mimeType: 'application/zip' }),
    calendarFile: ({ kind, id }) =>
      download({
        url: kind === 'key_date' ? path`/key-dates/${id}/calendar` : path`/appointments/${id}/calendar`,
        name: 'docketwell.ics',
        mimeType: 'text/calendar',
      }),
  };
}
