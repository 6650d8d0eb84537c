import type { QueryKey } from '@tanstack/react-query';

function caseIdsIn(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  if ('caseId' in value && typeof value.caseId === 'string') return [value.caseId];
  if ('number' in value && 'id' in value) return [String(value.id)];
  return Object.values(value).flatMap(caseIdsIn);
}

/** The cases that a cached read tells anything about. */
export function caseIdsOf({ queryKey, state }: { queryKey: QueryKey; state: { data: unknown } }): string[] {
  if (state.data === undefined) return [];
  return queryKey[1] === 'case' ? [String(queryKey[2])] : caseIdsIn(state.data);
}
