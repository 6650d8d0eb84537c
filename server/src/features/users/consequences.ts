import { actsAs, LEGAL_ROLES } from '@docketwell/domain';
import type { Call } from '../../call';
import { sql } from '../../db/sql';
import { addJobs } from '../../jobs/queue';
import type { Services } from '../../services';
import { cancelUpcomingAppointments } from '../appointments/cancellation';
import { resetSignIn } from '../auth/codes';
import { endSessionsOf } from '../auth/sessions';
import { cancelPendingLeave, reroutePendingLeave } from '../leave/accountChanges';
import { notify, type NoticeDraft } from '../notices/notify';
import { actingAs, idsActingAs, idsOfUsers } from './standing';
import type { Account, AccountChange } from './writes';

// An admin can give themselves access through any account. What is here makes sure that they never do so silently.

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
  // Officers who arrive in one import are not told of everybody who arrives with them.
  const newcomers = new Set(changes.flatMap(({ before, after }) => (before ? [] : after.id)));
  const told = officers.filter((id) => !newcomers.has(id));
  const notices = changes.flatMap(({ before, after }) =>
    LEGAL_ROLES.filter((role) => actsAs(after, role) && !actsAs(before, role)).flatMap((role) =>
      told.map((userId): NoticeDraft => ({ userId, kind: 'legal_role_granted', targetId: after.id, detail: role })),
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
  await endSessionsOf(call, [after.id]);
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

async function followDeactivations(call: Call, changes: readonly AccountChange[]): Promise<void> {
  const userIds = changes.flatMap(({ before, after }) => (before.active && !after.active ? after.id : []));
  if (userIds.length === 0) return;
  await endSessionsOf(call, userIds);
  await resetSignIn(call, userIds);
  await cancelUpcomingAppointments(call, { userId: userIds });
  await cancelPendingLeave(call, userIds);
}

async function followManagerChanges(call: Call, changes: readonly AccountChange[]): Promise<void> {
  const moved = changes.filter(({ before, after }) => after.managerId !== before.managerId);
  // A manager who is deactivated or without the role counts as none, so one who returns is a new manager.
  const managers = changes.filter(({ before, after }) => actsAs(after, 'manager') !== actsAs(before, 'manager'));
  if (moved.length + managers.length === 0) return;

  const [movedIds, managerIds] = [moved.map(({ after }) => after.id), managers.map(({ after }) => after.id)];
  const reports = await call.db.all<{ id: string; managerId: string | null; told: boolean; rerouted: boolean }>(sql`
    SELECT u.id, u.manager_id, moved IS NOT NULL OR ${actingAs('manager', 'manager')} AS told,
      EXISTS (SELECT FROM leave_requests r WHERE r.user_id = moved AND r.status = 'Pending') AS rerouted
    FROM users u
    LEFT JOIN unnest(${movedIds}::uuid[]) AS moved ON moved = u.id
    LEFT JOIN users manager ON manager.id = u.manager_id
    WHERE u.id = ANY (${movedIds}) OR u.manager_id = ANY (${managerIds})`);

  await notify(
    call,
    reports
      .filter(({ told }) => told)
      .map(({ id, managerId }) => ({ userId: id, kind: 'manager_changed', targetId: managerId })),
  );
  for (const { id, managerId, rerouted } of reports) {
    if (rerouted && managerId) await reroutePendingLeave(call, id, managerId);
  }
  const formerManagers = moved.map(({ before }) => before.managerId);
  call.live.hint([...reports.map(({ id }) => id), ...managerIds, ...formerManagers], { topic: 'medical' });
}

export async function followUserChanges(call: Call, changes: readonly AccountChange[]): Promise<void> {
  for (const { before, after } of changes) {
    if (after.email !== before.email) await followEmailChange(call, before, after);
  }
  await followDeactivations(call, changes);
  await followManagerChanges(call, changes);
  await announceLegalAccess(call, changes);
  const concerned = changes.flatMap(({ before, after }) => [after.id, before.managerId, after.managerId]);
  call.live.hint(concerned, { topic: 'accounts' });
}
