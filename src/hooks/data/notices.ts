import type { MailPreferences, Notice } from '@docketwell/domain';
import { useApp } from '../../stores/context';
import type { Api } from '../../types/api';
import { useList, useRead, type ListRead, type Read } from './reads';
import { useWrites } from './writes';

export function useNotices(): ListRead<Notice> {
  return useList({ key: ['any', 'notices'], read: useApp().api.notices.list });
}

export function useMailPreferences(): Read<MailPreferences> {
  return useRead({ key: ['inbox', 'mail'], read: useApp().api.notices.mailPreferences });
}

export function useNoticeWrites(): Omit<Api['notices'], 'list' | 'mailPreferences'> {
  return useWrites('inbox', useApp().api.notices, 'markRead', 'markAllRead', 'changeMailPreferences');
}
