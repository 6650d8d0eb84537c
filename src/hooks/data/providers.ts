import type { CalendarDate, DaySlots, Provider, ProviderQuery } from '@docketwell/domain';
import { useApp } from '../../stores/context';
import type { Api } from '../../types/api';
import { useList, useRead, type ListRead, type Read } from './reads';
import { useWrites } from './writes';

export function useProviders(query: ProviderQuery): ListRead<Provider> {
  const { providers } = useApp().api;
  return useList({
    key: ['medical', 'providers', query],
    read: (page) => providers.list({ ...query, ...page }),
    filtered: true,
  });
}

export function useProvider(id: string): Read<Provider> {
  const { providers } = useApp().api;
  return useRead({ key: ['medical', 'provider', id], read: () => providers.get(id) });
}

export function useDaySlots(providerId: string, date: CalendarDate): Read<DaySlots> {
  const { providers } = useApp().api;
  return useRead({ key: ['medical', 'slots', providerId, date], read: () => providers.slots(providerId, date) });
}

export function useProviderWrites(): Pick<Api['providers'], 'create' | 'update' | 'cancelBookings'> {
  return useWrites('medical', useApp().api.providers, 'create', 'update', 'cancelBookings');
}
