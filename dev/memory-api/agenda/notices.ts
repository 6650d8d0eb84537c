import { hasRole, MAIL_KINDS, ROLES, type MailPreferences, type Notice } from '@docketwell/domain';
import type { Api } from '../../../src/types/api';
import type { Call, Routes } from '../call';
import { byId, pageOf, where } from '../lists';
import { nameOf, routedLeave, visibleCases } from '../scopes';
import { insert, removeWhere, type NoticeRow } from '../tables';

export type NoticeDraft = Pick<NoticeRow, 'kind'> & Partial<NoticeRow>;

export function notify({ notices, caller, now }: Call, userId: string, draft: NoticeDraft): void {
  if (userId === caller.id) return;
  const blank = { caseId: null, targetId: null, detail: null, readAt: null };
  insert(notices, { ...blank, userId, actorId: caller.id, createdAt: now, ...draft });
}

export function retractNotices({ notices }: Call, values: Partial<NoticeRow>): void {
  removeWhere(notices, values);
}

export function markNoticesRead({ notices, caller, now }: Call, values: Partial<NoticeRow>): void {
  for (const notice of where(notices, { ...values, userId: caller.id })) notice.readAt ??= now;
}

/** A notice goes when the access that it came with goes. */
function isVisible(call: Call, { kind, caseId, targetId }: NoticeRow): boolean {
  if (kind === 'legal_role_granted') return hasRole(call.caller, 'legal_officer');
  if (kind === 'leave_requested') return !!byId(routedLeave(call), targetId);
  return !caseId || !!byId(visibleCases(call), caseId);
}

export function listNotices(call: Call): Notice[] {
  return where(call.notices, { userId: call.caller.id })
    .filter((row) => isVisible(call, row))
    .map(({ userId: _, actorId, ...row }) => ({
      ...row,
      actorName: nameOf(call, actorId),
      targetName: nameOf(call, row.targetId),
      caseNumber: byId(call.cases, row.caseId)?.number ?? null,
      caseTitle: byId(call.cases, row.caseId)?.title ?? null,
    }))
    .reverse();
}

const ALL_MAIL = Object.fromEntries(MAIL_KINDS.map((kind) => [kind, true])) as MailPreferences;
const mailWanted = ({ mailChoices, caller }: Call): MailPreferences => mailChoices.get(caller.id) ?? ALL_MAIL;

export const noticeCalls = ({ read, write }: Routes): Api['notices'] => ({
  list: read(ROLES, (call, query) => pageOf(listNotices(call), query)),
  markRead: write(ROLES, (call, id) => markNoticesRead(call, { id })),
  markAllRead: write(ROLES, (call) => markNoticesRead(call, {})),
  mailPreferences: read(ROLES, mailWanted),
  changeMailPreferences: write(ROLES, (call, changes) => {
    call.mailChoices.set(call.caller.id, { ...mailWanted(call), ...changes });
    return mailWanted(call);
  }),
});
