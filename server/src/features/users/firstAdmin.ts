import { completeRoles, parseInput, userInput, type User } from '@docketwell/domain';
import type { Services } from '../../services';
import { resetSignIn } from '../auth/codes';
import { mailInvitations } from './consequences';
import { lockAccounts } from './locks';
import { insertUser, updateUser } from './service';

/** The operator's way in: creates the admin, or makes an existing user an active, unlocked one. */
export function ensureAdmin(
  services: Services,
  person: { email: string; fullName: string },
): Promise<Pick<User, 'id' | 'email'>> {
  const { db } = services;
  const input = parseInput(userInput, { ...person, roles: ['admin'] });

  return db.transaction(async () => {
    await lockAccounts(services);
    const admin = (await db.User.findOne({ where: { email: input.email } })) ?? (await insertUser(services, input));
    const change = await updateUser(services, admin, {
      fullName: input.fullName,
      active: true,
      roles: completeRoles([...admin.roles, 'admin']),
    });
    await resetSignIn(services, admin.id);
    await mailInvitations(services, [change?.after ?? admin]);
    return admin;
  });
}
