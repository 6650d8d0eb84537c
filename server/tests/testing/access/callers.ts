import { ROLES } from '@docketwell/domain';
import { clientFor } from '../../../../dev/testing/client';
import { signIn } from '../../../../dev/testing/signIn';

/** Whose role each person is left with. Their token still names the old one, and the records still name them. */
const DEMOTIONS = {
  officer: 'colleague',
  lawyer: 'colleague',
  manager: 'colleague',
  admin: 'colleague',
  employee: 'otherLawyer',
};

async function outsiders({ server, admin }) {
  const [deactivated, signedOut] = [await server.person([...ROLES]), await server.person([...ROLES])];
  await admin.patch(`/users/${deactivated.id}`, { active: false });
  const { accessToken, refreshToken } = (await signIn(server, signedOut)).body;
  await server.anonymous.post('/auth/sign-out', { refreshToken });
  const holding = (token) => ({ token: () => token, ...clientFor(server.origin, () => token) });
  return { nobody: holding(undefined), deactivated, signedOut: holding(accessToken) };
}

/** Every kind of caller. `standing` names the person whose access they should have, and `during` sets the scene. */
export async function callersOf(company) {
  const { people, server } = company;
  const asThey = (work) => work();

  const withRolesOf =
    (model, { id }) =>
    async (work) => {
      const { User } = server.runtime.db;
      const [user, { roles }] = [await User.findByPk(id), await User.findByPk(model.id)];
      const held = user.roles;
      await user.update({ roles });
      return work().finally(() => user.update({ roles: held }));
    };

  return [
    ...Object.entries(people).map(([name, person]) => ({ name, standing: name, person, during: asThey })),
    ...Object.entries(await outsiders(company)).map(([name, person]) => ({
      name,
      standing: null,
      person,
      during: asThey,
    })),
    ...Object.entries(DEMOTIONS).map(([name, standing]) => ({
      name: `${name} without the role`,
      standing,
      person: people[name],
      during: withRolesOf(people[standing], people[name]),
    })),
  ];
}
