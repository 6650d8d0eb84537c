import type { Case, CaseFilter, Document, KeyDate, Message, Procedure } from '@docketwell/domain';
import { caseKey } from '../../services/cache/keys';
import type { Api } from '../../types/api';
import type { ListSource, Source } from './reads';

export interface CaseSources {
  summary: Source<Case>;
  keyDates: ListSource<KeyDate>;
  procedures: ListSource<Procedure>;
  documents: ListSource<Document>;
  messages: ListSource<Message>;
}

/** The reads that make up one case, for its screen and for caching it ahead. */
export function caseSources(api: Api, id: string): CaseSources {
  return {
    summary: { key: caseKey(id), read: () => api.cases.get(id) },
    keyDates: { key: caseKey(id, 'key-dates'), read: (page) => api.keyDates.list(id, page) },
    procedures: { key: caseKey(id, 'procedures'), read: (page) => api.procedures.list(id, page) },
    documents: { key: caseKey(id, 'documents'), read: (page) => api.documents.list(id, page) },
    messages: { key: caseKey(id, 'messages'), read: (page) => api.messages.list(id, page) },
  };
}

export function caseListSource(api: Api, filter: CaseFilter): ListSource<Case> {
  return { key: ['legal', 'cases', filter], read: (page) => api.cases.list({ ...filter, ...page }), filtered: true };
}
