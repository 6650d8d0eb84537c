import { actsAs, LEGAL_ROLES, type User } from '@docketwell/domain';
import type { Call } from '../../call';
import { sql } from '../../db/sql';
import { addJobs } from '../../jobs/queue';
import type { Services } from '../../services';
import { cancelUpcomingAppointments } from '../appointments/cancellation';
import { resetSignIn } from '../auth/codes';
import { endSessionsOf } from '../auth/sessions';
import { cancelPendingLeave, reroutePendingLeave } from '../leave/accountChanges';
import { notify, type NoticeDraft } from '../notices/notify';
import { idsActingAs, idsOfUsers } from './standing';

// An admin can give themselves access through any account. What is here makes sure that they never do so silently.

type Account = Pick<User, 'id' | 'email' | 'fullName' | 'roles' | 'managerId' | 'active'>;

export function mailInvitations({ db, settings }: Services, users: readonly Account[]): Promise<void> {
  const mails = users
    .filter(({ active }) => active)
    .map(({ email, fullName }) => ({
      to: email,
      subject: 'You are invited to Docketwell',
      text: `Hello ${fullName},\n\nYour organization uses Docketwell for legal cases and employee care.\nSign in with this e-mail address at\n\n${settings.publicUrl}\n`,
    }));
  return addJobs(db, 'send_mail', mails);
}

async function announceLegalAccess(
  call: Call,
  changes: readonly { before?: Account; after: Account }[],
): Promise<void> {
  // Deactivated officers are told too, and so is one who gets the role back, or an admin could put them aside meanwhile.
  const officers = await idsOfUsers(call.db, sql`u.roles @> '{legal_officer}'`);
  const notices = changes.flatMap(({ before, after }) =>
    LEGAL_ROLES.filter((role) => actsAs(after, role) && !actsAs(before, role)).flatMap((role) =>
      officers
        .filter((userId) => userId !== after.id || before)
        .map((userId): NoticeDraft => ({ userId, kind: 'legal_role_granted', targetId: after.id, detail: role })),
    ),
  );
  await notify(call, notices);
  call.live.hint(officers, { topic: 'legal' });
  call.live.hint(await idsActingAs(call.db, 'admin'), { topic: 'accounts' });
}

export function announceNewUsers(call: Call, users: readonly Account[]): Promise<void> {
  return announceLegalAccess(
    call,
    users.map((after) => ({ after })),
  );
}

async function followEmailChange(call: Call, before: Account, after: Account): Promise<void> {
  await endSessionsOf(call, after.id);
  await resetSignIn(call, after.id);
  await notify(call, [{ userId: after.id, kind: 'email_changed' }]);
  await addJobs(call.db, 'send_mail', [
    {
      to: before.email,
      subject: 'Your Docketwell e-mail address was changed',
      text: `An administrator changed the address of your Docketwell account to ${after.email}.\nIf you did not expect this, tell your organization at once.\n`,
    },
  ]);
}

async function followDeactivation(call: Call, userId: string): Promise<void> {
  await endSessionsOf(call, userId);
  await resetSignIn(call, userId);
  await cancelUpcomingAppointments(call, { userId });
  await cancelPendingLeave(call, userId);
}

async function followManagerChange(call: Call, before: Account, after: Account): Promise<void> {
  await notify(call, [{ userId: after.id, kind: 'manager_changed', targetId: after.managerId }]);
  if (after.managerId) await reroutePendingLeave(call, after.id, after.managerId);
  call.live.hint([after.id, before.managerId], { topic: 'medical' });
}

/** A manager who is deactivated or without the role counts as none, so one who returns is a new manager. */
async function followManagerStanding(call: Call, manager: Account): Promise<void> {
  const reports = await idsOfUsers(call.db, sql`u.manager_id = ${manager.id}`);
  if (actsAs(manager, 'manager')) {
    await notify(
      call,
      reports.map((userId) => ({ userId, kind: 'manager_changed', targetId: manager.id })),
    );
  }
  call.live.hint([manager.id, ...reports], { topic: 'medical' });
}

export async function followUserChange(call: Call, before: Account, after: Account): Promise<void> {
  if (after.email !== before.email) await followEmailChange(call, before, after);
  if (before.active && !after.active) await followDeactivation(call, after.id);
  if (after.managerId !== before.managerId) await followManagerChange(call, before, after);
  if (actsAs(after, 'manager') !== actsAs(before, 'manager')) await followManagerStanding(call, after);
  await announceLegalAccess(call, [{ before, after }]);
  call.live.hint([after.id, before.managerId, after.managerId], { topic: 'accounts' });
}
