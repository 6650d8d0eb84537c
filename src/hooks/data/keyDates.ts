import type { KeyDate } from '@docketwell/domain';
import { caseKey } from '../../services/cache/keys';
import { useApp } from '../../stores/context';
import type { Api } from '../../types/api';
import { caseSources } from './caseSources';
import { useList, useRead, type ListRead, type Read } from './reads';
import { useWrites } from './writes';

export function useKeyDates(caseId: string): ListRead<KeyDate> {
  return useList(caseSources(useApp().api, caseId).keyDates);
}

export function useKeyDate(caseId: string, id: string): Read<KeyDate> {
  const { keyDates } = useApp().api;
  return useRead({ key: caseKey(caseId, 'key-date', id), read: () => keyDates.get(id) });
}

export function useKeyDateWrites(): Omit<Api['keyDates'], 'list' | 'get'> {
  return useWrites('legal', useApp().api.keyDates, 'describe', 'markDone', 'reopen');
}
