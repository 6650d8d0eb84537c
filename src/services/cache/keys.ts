import type { Hint, Topic } from '@docketwell/domain';
import type { QueryKey } from '@tanstack/react-query';

/** A read is filed under the topic whose changes outdate it. Home, the agenda and the inbox draw on `any`. */
export type ReadKey = readonly [Topic | 'any', ...unknown[]];

export function caseKey(caseId: string, ...part: unknown[]): ReadKey {
  return ['legal', 'case', caseId, ...part];
}

export function isOutdatedBy({ topic, caseId }: Hint, [filedUnder, scope, id]: QueryKey): boolean {
  // Names, roles and managers show everywhere.
  if (topic === 'accounts' || filedUnder === 'any') return true;
  return filedUnder === topic && (!caseId || scope !== 'case' || id === caseId);
}
