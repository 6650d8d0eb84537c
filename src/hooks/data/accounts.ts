import type { AuditEntry, AuditQuery, HomeCounts, ManagedUser, UserQuery } from '@docketwell/domain';
import { useApp } from '../../stores/context';
import type { Api } from '../../types/api';
import { useList, useRead, type ListRead, type Read } from './reads';
import { useWrites } from './writes';

export function useHomeCounts(): Read<HomeCounts> {
  return useRead({ key: ['any', 'home'], read: useApp().api.me.homeCounts });
}

export function useUsers(query: UserQuery): ListRead<ManagedUser> {
  const { users } = useApp().api;
  return useList({
    key: ['accounts', 'users', query],
    read: (page) => users.list({ ...query, ...page }),
    filtered: true,
  });
}

export function useManagedUser(id: string): Read<ManagedUser> {
  const { users } = useApp().api;
  return useRead({ key: ['accounts', 'user', id], read: () => users.get(id) });
}

export function useUserWrites(): Omit<Api['users'], 'list' | 'get'> {
  return useWrites('accounts', useApp().api.users, 'invite', 'update', 'unlock', 'resendInvitation');
}

export function useAuditLog(query: AuditQuery): ListRead<AuditEntry> {
  const { audit } = useApp().api;
  return useList({ key: ['any', 'audit', query], read: (page) => audit.list({ ...query, ...page }), filtered: true });
}
