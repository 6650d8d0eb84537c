import type { Procedure } from '@docketwell/domain';
import { caseKey } from '../../services/cache/keys';
import { useApp } from '../../stores/context';
import type { Api } from '../../types/api';
import { caseSources } from './caseSources';
import { useList, useRead, type ListRead, type Read } from './reads';
import { useWrites } from './writes';

export function useProcedures(caseId: string): ListRead<Procedure> {
  return useList(caseSources(useApp().api, caseId).procedures);
}

export function useProcedure(caseId: string, id: string): Read<Procedure> {
  const { procedures } = useApp().api;
  return useRead({ key: caseKey(caseId, 'procedure', id), read: () => procedures.get(id) });
}

export function useProcedureWrites(): Omit<Api['procedures'], 'list' | 'get'> {
  return useWrites('legal', useApp().api.procedures, 'create', 'update', 'remove');
}
