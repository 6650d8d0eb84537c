import type { Hint } from '@docketwell/domain';
import type { AccountsApi } from './accounts';
import type { AgendaApi } from './agenda';
import type { DocumentsApi } from './documents';
import type { LegalApi } from './legal';
import type { MedicalApi } from './medical';

export type { SessionUser } from './accounts';
export type { Transfer } from './documents';
export type { ExportFilter, RecordsApi } from './records';

export interface LiveListener {
  onHint(hint: Hint): void;
  /** Hints sent while the connection was down are lost, so everything must be read again. */
  onConnect(): void;
}

/** Every method rejects with a ProblemError. */
export interface Api extends AccountsApi, LegalApi, DocumentsApi, MedicalApi, AgendaApi {
  /** Listens until the returned function is called. */
  listen(listener: LiveListener): () => void;
}
