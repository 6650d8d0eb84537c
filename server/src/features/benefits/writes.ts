import { changeOf, toMoney, type BenefitInput } from '@docketwell/domain';
import type { Call } from '../../call';
import { sql } from '../../db/sql';
import { audit, type AuditDraft } from '../audit/record';
import { hintMedicalChange } from '../users/standing';

export interface BenefitChange {
  id: string;
  userId: string;
  before?: BenefitInput;
  after: BenefitInput;
}

/** PostgreSQL gives the limit with more decimals than its currency has. */
export function benefitFieldsOf({ insuranceLimit, currency, sickDaysAllowed }: BenefitInput): BenefitInput {
  return { insuranceLimit: toMoney(insuranceLimit, currency), currency, sickDaysAllowed };
}

export async function announceBenefits(call: Call, year: number, changes: readonly BenefitChange[]): Promise<void> {
  const entries = changes.flatMap(({ id, userId, before, after }): AuditDraft[] => {
    const entry = { entity: 'benefit', entityId: id, subjectId: userId } as const;
    if (!before) return [{ ...entry, action: 'create', after: { year, ...benefitFieldsOf(after) } }];
    const change = changeOf(benefitFieldsOf(before), after);
    return change ? [{ ...entry, action: 'update', before: change.before, after: { year, ...change.after } }] : [];
  });
  await audit(call, entries);
  await hintMedicalChange(
    call,
    changes.map(({ userId }) => userId),
  );
}

/** The form saves one benefit through this, and an import thousands. The caller holds the locks and checks the rules. */
export async function saveBenefits(call: Call, year: number, changes: readonly BenefitChange[]): Promise<void> {
  const rows = changes.map(({ id, userId, after }) => ({ id, userId, ...after }));
  await call.db.run(sql`
    INSERT INTO benefits (id, user_id, insurance_limit, currency, sick_days_allowed, year)
    SELECT b.*, ${year}::int FROM json_to_recordset(${JSON.stringify(rows)})
      AS b (id uuid, "userId" uuid, "insuranceLimit" numeric, currency text, "sickDaysAllowed" int)
    ON CONFLICT (id) DO UPDATE SET (insurance_limit, currency, sick_days_allowed) =
      (excluded.insurance_limit, excluded.currency, excluded.sick_days_allowed)`);
  await announceBenefits(call, year, changes);
}
