import type { MailKind, NoticeKind } from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, sql, type Sql } from '../../db/sql';
import { addJobs } from '../../jobs/queue';
import type { Services } from '../../services';

export interface NoticeDraft {
  userId: string;
  kind: NoticeKind;
  caseId?: string;
  targetId?: string | null;
  detail?: string;
}

/** Puts notices in people's inboxes, inside the change's transaction. Nobody is told of their own action. */
export async function notify({ db, caller, clock }: Call, drafts: readonly NoticeDraft[]): Promise<void> {
  const forOthers = drafts.filter(({ userId }) => userId !== caller.id);
  if (forOthers.length === 0) return;
  await db.run(sql`
    INSERT INTO notices (user_id, kind, case_id, target_id, detail, actor_id, created_at)
    SELECT notice.*, ${caller.id}::uuid, ${clock()}::timestamptz
    FROM json_to_recordset(${JSON.stringify(forOthers)})
      AS notice ("userId" uuid, kind text, "caseId" uuid, "targetId" uuid, detail text)`);
}

/** `which` speaks of the notice `n`. */
export function markNoticesRead({ db, caller, clock }: Call, which?: Sql): Promise<void> {
  return db.run(sql`
    UPDATE notices n SET read_at = ${clock()} WHERE ${allOf(sql`n.user_id = ${caller.id} AND n.read_at IS NULL`, which)}`);
}

export function correctNotices({ db }: Call, targetId: string, detail: string): Promise<void> {
  return db.run(sql`UPDATE notices SET detail = ${detail} WHERE target_id = ${targetId}`);
}

export function retractNotices({ db }: Call, targetId: string): Promise<void> {
  return db.run(sql`DELETE FROM notices WHERE target_id = ${targetId}`);
}

/** A former lawyer who is also an officer still sees the cases, but they are no longer theirs. */
export function retractAssignments({ db }: Call, lawyerId: string, caseIds: string[]): Promise<void> {
  return db.run(
    sql`DELETE FROM notices WHERE user_id = ${lawyerId} AND kind = 'case_assigned' AND case_id = ANY (${caseIds})`,
  );
}

/** The user `u` can get this kind of e-mail. */
export function wantsMail(kind: MailKind): Sql {
  return sql`u.active AND ${kind} <> ALL (u.muted_mail)`;
}

export function noticeMailText({ settings }: Services, news: string, link: string): string {
  return `${news}\n\n${settings.publicUrl}${link}\n\nYou can turn this e-mail off in Docketwell, under Account.\n`;
}

/** Mail leaves the organization's control, so the subject holds no health detail and no more of a case than its number. */
export async function mailNotice(
  call: Call,
  userIds: readonly string[],
  { kind, subject, link }: { kind: MailKind; subject: string; link: string },
): Promise<void> {
  const recipients = await call.db.all<{ email: string }>(sql`
    SELECT u.email FROM users u WHERE u.id = ANY (${userIds}) AND u.id <> ${call.caller.id} AND ${wantsMail(kind)}`);
  const text = noticeMailText(call, `${subject}.`, link);
  await addJobs(
    call.db,
    'send_mail',
    recipients.map(({ email }) => ({ to: email, subject, text })),
  );
}
