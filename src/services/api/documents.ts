import { downloadName } from '@docketwell/domain';
import type { DocumentsApi } from '../../types/api/documents';
import { path, type Http } from './http';
import type { Transfers } from './transfers';

export function documentCalls(http: Http, { upload, download }: Transfers): DocumentsApi {
  return {
    documents: {
      list: (caseId, query) => http.get(path`/cases/${caseId}/documents`, query),
      get: (id) => http.get(path`/documents/${id}`),
      openings: (id, query) => http.get(path`/documents/${id}/openings`, query),
      upload: (fields, file, idempotencyKey, transfer) =>
        upload({ url: '/documents', fields, file, idempotencyKey }, transfer),
      download: (document, transfer) =>
        download(
          { url: path`/documents/${document.id}/content`, name: downloadName(document), mimeType: document.mimeType },
          transfer,
        ),
      remove: (id) => http.delete(path`/documents/${id}`),
    },
  };
}
