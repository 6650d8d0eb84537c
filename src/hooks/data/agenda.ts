import type { AgendaDay, AgendaDaysQuery, AgendaItem, AgendaQuery, Page } from '@docketwell/domain';
import { useApp } from '../../stores/context';
import { useList, useRead, type ListRead, type Read } from './reads';

export function useAgenda(query: AgendaQuery): ListRead<AgendaItem> {
  const { agenda } = useApp().api;
  return useList({ key: ['any', 'agenda', query], read: (page) => agenda.list({ ...query, ...page }) });
}

export function useAgendaDays(query: AgendaDaysQuery): Read<Page<AgendaDay>> {
  const { agenda } = useApp().api;
  return useRead({ key: ['any', 'agenda-days', query], read: () => agenda.days(query) });
}
