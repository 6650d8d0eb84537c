import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFE_MINUTES,
  CODE_RESEND_SECONDS,
  countOf,
  endOfDay,
  enforce,
  MINUTE_MS,
  NOT_INVITED,
  ProblemError,
  refuse,
  WRONG_CODE,
  type CodeAnswer,
  type CodeRequest,
  type Problem,
  type SignedIn,
} from '@docketwell/domain';
import { todayFor } from '../../call';
import { FOR_WRITING } from '../../db/locks';
import type { SignInGateRow } from '../../db/models/accounts';
import { sql, type Sql } from '../../db/sql';
import { keyedHash, sameSecret } from '../../http/tokens';
import type { Services } from '../../services';

const MAX_WRONG_GUESSES = 5;
const LOCK_MINUTES = 15;
const MAX_UNUSED_CODES = 10;

const MAIL_DOWN: Problem = {
  status: 503,
  code: 'mail_unavailable',
  message: 'The code could not be mailed. Try again in a moment.',
};

/** Locking the user makes parallel requests and guesses count exactly. */
async function lockGate({ db }: Services, email: string): Promise<SignInGateRow | null> {
  const user = await db.User.findOne({ where: { email, active: true }, ...FOR_WRITING });
  return user && ((await db.SignInGate.findByPk(user.id)) ?? db.SignInGate.build({ userId: user.id }));
}

function waitProblem(now: Date, untilMs: number, code: string, message: (seconds: number) => string): Problem | null {
  const seconds = Math.ceil((untilMs - now.getTime()) / 1000);
  return seconds > 0 ? { status: 429, code, message: message(seconds), retryAfterSeconds: seconds } : null;
}

function lockProblem(gate: SignInGateRow, now: Date): Problem | null {
  return waitProblem(
    now,
    gate.lockedUntil?.getTime() ?? 0,
    'locked',
    (seconds) => `Too many wrong codes. Try again in ${countOf(Math.ceil(seconds / 60), 'minute')}.`,
  );
}

/** Long ago when no code is waiting to be used. */
const unusedCodeSentMs = (gate: SignInGateRow): number => (gate.codeHash && gate.codeSentAt?.getTime()) || 0;

const hashCode = (services: Services, email: string, code: string): string =>
  keyedHash(services, 'code', `${email}:${code}`);

async function storeCode(services: Services, email: string, codeHash: string): Promise<void> {
  const [now, today] = [services.clock(), todayFor(services)];
  const gate = (await lockGate(services, email)) ?? refuse(NOT_INVITED);
  const unusedCodes = gate.unusedCodesOn === today ? gate.unusedCodes : 0;

  enforce(lockProblem(gate, now));
  if (unusedCodes >= MAX_UNUSED_CODES) {
    const tomorrow = endOfDay(today, services.settings.timeZone);
    enforce(
      waitProblem(
        now,
        tomorrow.getTime(),
        'paused',
        () => 'Too many codes went unused today. Try again tomorrow, or ask your administrator to unlock sign-in.',
      ),
    );
  }
  enforce(
    waitProblem(
      now,
      unusedCodeSentMs(gate) + CODE_RESEND_SECONDS * 1000,
      'code_just_sent',
      (seconds) => `A code was just sent. You can ask for another in ${countOf(seconds, 'second')}.`,
    ),
  );

  await gate.set({ codeHash, codeSentAt: now, unusedCodes: unusedCodes + 1, unusedCodesOn: today }).save();
}

/** Mails directly, since the job queue would store the code. */
export async function sendCode(services: Services, { email }: CodeRequest): Promise<void> {
  const { db, mailer } = services;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeHash = hashCode(services, email, code);
  await db.transaction(() => storeCode(services, email, codeHash));

  try {
    await mailer.send({
      to: email,
      subject: 'Your Docketwell sign-in code',
      text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_LIFE_MINUTES} minutes. Never pass it on.\nIf you did not ask for it, you can ignore this e-mail.\n`,
    });
  } catch (cause) {
    await db.run(
      sql`UPDATE sign_in_gates SET code_hash = NULL, unused_codes = unused_codes - 1 WHERE code_hash = ${codeHash}`,
    );
    throw new ProblemError(MAIL_DOWN, { cause });
  }
}

/** `admit` runs under the user's lock, so a change that ends their sessions cannot miss the one that it starts. */
export async function redeemCode(
  services: Services,
  { email, code }: CodeAnswer,
  admit: (userId: string) => Promise<SignedIn>,
): Promise<SignedIn> {
  // A wrong guess must be counted, so it is refused only after its transaction has committed.
  const outcome = await services.db.transaction(async (): Promise<SignedIn | Problem> => {
    const now = services.clock();
    const gate = await lockGate(services, email);
    if (!gate) return WRONG_CODE;
    enforce(lockProblem(gate, now));

    const fresh = now.getTime() < unusedCodeSentMs(gate) + CODE_LIFE_MINUTES * MINUTE_MS;
    if (fresh && sameSecret(hashCode(services, email, code), gate.codeHash ?? '')) {
      await gate.update({ codeHash: null, wrongGuesses: 0, unusedCodes: gate.unusedCodes - 1 });
      return admit(gate.userId);
    }

    gate.wrongGuesses += 1;
    if (gate.wrongGuesses >= MAX_WRONG_GUESSES) {
      gate.set({ codeHash: null, wrongGuesses: 0, lockedUntil: new Date(now.getTime() + LOCK_MINUTES * MINUTE_MS) });
    }
    await gate.save();
    // The guess that locks is still a wrong one, but its message tells of the lock.
    return { ...WRONG_CODE, message: (lockProblem(gate, now) ?? WRONG_CODE).message };
  });
  return 'user' in outcome ? outcome : refuse(outcome);
}

/** Whether the user `u` is locked by wrong codes or paused by unused ones. */
export function signInLocked(services: Services): Sql {
  return sql`EXISTS (
    SELECT FROM sign_in_gates g WHERE g.user_id = u.id
      AND (g.locked_until > ${services.clock()}
        OR (g.unused_codes >= ${MAX_UNUSED_CODES} AND g.unused_codes_on = ${todayFor(services)})))`;
}

/** Lifts a lock or a pause, and voids any code. */
export async function resetSignIn({ db }: Services, userId: string | string[]): Promise<void> {
  await db.SignInGate.destroy({ where: { userId } });
}
