import type { AuditEntry, Document, DocumentInput, DocumentLink, Page, PageQuery } from '@docketwell/domain';
import type { DeviceFile } from '../device';

export interface Transfer {
  signal?: AbortSignal;
  /** How long it may go without progress: a minute unless set. */
  patienceMs?: number;
  onProgress?(bytes: number): void;
}

export interface DocumentsApi {
  documents: {
    list(caseId: string, query: PageQuery): Promise<Page<Document>>;
    get(id: string): Promise<Document>;
    openings(id: string, query: PageQuery): Promise<Page<AuditEntry>>;
    upload(input: DocumentInput, file: DeviceFile, idempotencyKey: string, transfer: Transfer): Promise<Document>;
    download(document: DocumentLink, transfer?: Transfer): Promise<DeviceFile>;
    remove(id: string): Promise<Document>;
  };
}
