import { MAIL_KINDS, type MailKind, type MailPreferences } from '@docketwell/domain';
import type { Call } from '../../call';
import { sql } from '../../db/sql';

function present({ mutedMail }: { mutedMail: MailKind[] }): MailPreferences {
  return Object.fromEntries(MAIL_KINDS.map((kind) => [kind, !mutedMail.includes(kind)])) as MailPreferences;
}

export async function readMailPreferences({ db, caller }: Call): Promise<MailPreferences> {
  return present(await db.one(sql`SELECT muted_mail FROM users WHERE id = ${caller.id}`));
}

export async function changeMailPreferences(
  { db, caller }: Call,
  changes: Partial<MailPreferences>,
): Promise<MailPreferences> {
  const setTo = (wanted: boolean): MailKind[] => MAIL_KINDS.filter((kind) => changes[kind] === wanted);
  return present(
    await db.one(sql`
      UPDATE users
      SET muted_mail = ARRAY(SELECT unnest(muted_mail || ${setTo(false)}::text[]) EXCEPT SELECT unnest(${setTo(true)}::text[]))
      WHERE id = ${caller.id} RETURNING muted_mail`),
  );
}
