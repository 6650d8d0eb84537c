import {
  CODE_LENGTH,
  codeAnswer,
  codeRequest,
  NOT_INVITED,
  parseInput,
  refuse,
  SIGNED_OUT,
  utcOffsetMinutes,
  WRONG_CODE,
  type CodeAnswer,
  type CodeRequest,
  type Me,
} from '@docketwell/domain';
import { promised } from '../../../src/services/device/common/promised';
import type { Api, SessionUser } from '../../../src/types/api';
import type { Call, Moment } from '../call';
import { where } from '../lists';
import { nameOf, userOf } from '../scopes';
import type { Session, Tables } from '../tables';

export function readMe(call: Call): Me {
  const { caller, now, today, timeZone } = call;
  const managerName = nameOf(call, caller.managerId);
  return { ...caller, managerName, today, timeZone, utcOffsetMinutes: utcOffsetMinutes(new Date(now), timeZone) };
}

export function startSession({ sessions }: Tables, userId: string): Session {
  const session = { userId, ended: false };
  sessions.push(session);
  return session;
}

export function endSessions({ sessions }: Tables, userId: string): void {
  for (const session of where(sessions, { userId })) session.ended = true;
}

export function voidCodes({ codes }: Tables, email: string): void {
  for (const code of where(codes, { email })) code.spent = true;
}

function mailCode(tables: Tables, { email }: CodeRequest): void {
  if (where(tables.users, { email, active: true }).length === 0) refuse(NOT_INVITED);
  voidCodes(tables, email);
  tables.codes.push({ email, code: String(tables.codes.length + 1).padStart(CODE_LENGTH, '7'), spent: false });
}

function redeemCode(tables: Tables, { email, code }: CodeAnswer): Session {
  const [user] = where(tables.users, { email });
  if (!user || where(tables.codes, { email, code, spent: false }).length === 0) refuse(WRONG_CODE);
  voidCodes(tables, email);
  return startSession(tables, user.id);
}

/** One device's sign-in. Like the real client, it learns that its session has ended only when it next calls. */
export function createSignIn(
  moment: () => Moment,
  session: Session | null,
): { auth: Api['auth']; authenticate(): Call } {
  const watchers = new Set<(user: SessionUser | null) => void>();
  const announce = (user: SessionUser | null): void => watchers.forEach((watcher) => watcher(user));
  const sessionUser = (call: Call): SessionUser => ({
    ...readMe(call),
    clockSkewMs: Date.parse(call.now) - Date.now(),
  });

  function callIn({ userId }: Session): Call {
    const company = moment();
    return { ...company, caller: userOf(company, userId) };
  }

  function authenticate(): Call {
    if (session?.ended) refresh();
    return callIn(session ?? refuse(SIGNED_OUT));
  }

  function refresh(): void {
    if (!session) refuse(SIGNED_OUT);
    if (session.ended) session = null;
    announce(session && sessionUser(callIn(session)));
  }

  const auth: Api['auth'] = {
    restore: () => promised(() => session && sessionUser(callIn(session))),
    requestCode: (request) => promised(() => mailCode(moment(), parseInput(codeRequest, request))),
    verify: (answer) =>
      promised(() => {
        session = redeemCode(moment(), parseInput(codeAnswer, answer));
        refresh();
      }),
    refresh: () => promised(refresh),
    signOut: () => promised(() => void (session = null)),
    watch(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
  };
  return { auth, authenticate };
}
