import type { LeaveDates, LeaveQuery, LeaveRequest } from '@docketwell/domain';
import { useApp } from '../../stores/context';
import type { Api } from '../../types/api';
import { useList, type ListRead } from './reads';
import { useWrites } from './writes';

export function useOwnLeave(query: LeaveQuery): ListRead<LeaveRequest> {
  const { leave } = useApp().api;
  return useList({ key: ['medical', 'leave', query], read: (page) => leave.own({ ...query, ...page }) });
}

export function useApprovals(decided: boolean): ListRead<LeaveRequest> {
  const { leave } = useApp().api;
  return useList({ key: ['medical', 'approvals', decided], read: (page) => leave.approvals({ decided, ...page }) });
}

export function useStrandedLeave(): ListRead<LeaveDates> {
  return useList({ key: ['medical', 'stranded'], read: useApp().api.leave.stranded });
}

export function useLeaveWrites(): Pick<Api['leave'], 'request' | 'act'> {
  return useWrites('medical', useApp().api.leave, 'request', 'act');
}
