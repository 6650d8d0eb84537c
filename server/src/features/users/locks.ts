import { actsAs, forbidden, notFound, refuse, SIGNED_OUT } from '@docketwell/domain';
import type { Call, Caller } from '../../call';
import { FOR_WRITING, takeTurn } from '../../db/locks';
import type { UserRow } from '../../db/models/accounts';
import type { Services } from '../../services';

/**
 * Admins' changes to accounts and benefits, and those that touch many people, take this turn before any row lock.
 * So two of them can neither deadlock nor each count on the other's admin or e-mail.
 */
export async function lockAccounts({ db, caller }: Services & { caller?: Caller }): Promise<void> {
  await takeTurn(db, 'accounts');
  // An admin whose request waited behind their own removal could otherwise undo it.
  if (caller && !actsAs(await db.User.findByPk(caller.id), 'admin')) refuse(forbidden());
}

/** Changes to a person's account, benefits, bookings and leave all start here, so they take turns. */
export async function lockUser({ db }: Call, id: string): Promise<UserRow> {
  return (await db.User.findByPk(id, FOR_WRITING)) ?? refuse(notFound('user'));
}

/** Also catches a deactivation that committed after the request was let in. */
export async function lockCaller(call: Call): Promise<UserRow> {
  const user = await lockUser(call, call.caller.id);
  return user.active ? user : refuse(SIGNED_OUT);
}
