import {
  benefitChangeProblem,
  earlierCostProblem,
  enforce,
  toMoney,
  type Benefit,
  type BenefitCopyPlan,
  type BenefitInput,
  type EarlierCost,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { sql, type Sql } from '../../db/sql';
import { audit, changeOf } from '../audit/record';
import { lockAccounts } from '../users/service';
import { actingAs, hintMedicalChange, lockUser } from '../users/standing';
import { employeeWithoutBenefit } from './presenter';
import { readBenefitInUse } from './usage';

function valuesOf({ insuranceLimit, currency, sickDaysAllowed }: BenefitInput): BenefitInput {
  return { insuranceLimit: toMoney(insuranceLimit, currency), currency, sickDaysAllowed };
}

/** Call it with the benefits just created: costs recorded before them now take their currency. */
export async function checkEarlierCosts({ db }: Call, benefitIds: readonly string[]): Promise<void> {
  const costs = await db.all<EarlierCost>(sql`
    SELECT a.cost, b.currency, u.full_name AS user_name
    FROM benefits b JOIN users u ON u.id = b.user_id JOIN appointments a ON a.user_id = b.user_id AND a.year = b.year
    WHERE b.id = ANY (${benefitIds}) AND a.cost IS NOT NULL`);
  for (const cost of costs) enforce(earlierCostProblem(cost));
}

export function setBenefit(call: Call, userId: string, year: number, input: BenefitInput): Promise<Benefit> {
  const { db } = call;
  return db.transaction(async () => {
    await lockAccounts(call);
    const { fullName } = await lockUser(call, userId);
    const current = await readBenefitInUse(db, userId, year);
    const id = current?.id ?? (await db.Benefit.create({ ...input, userId, year })).id;
    const entry = { entity: 'benefit', entityId: id, subjectId: userId } as const;

    if (current) {
      enforce(benefitChangeProblem(current, input));
      const change = changeOf(valuesOf(current), input);
      await db.Benefit.update(input, { where: { id } });
      if (change)
        await audit(call, { ...entry, action: 'update', before: change.before, after: { year, ...change.after } });
    } else {
      await checkEarlierCosts(call, [id]);
      await audit(call, { ...entry, action: 'create', after: { year, ...input } });
    }
    await hintMedicalChange(call, [userId]);
    return { id, userId, userName: fullName, year, ...input };
  });
}

/** `source` selects limit, currency and days from users `u`. A benefit that exists is never touched, so a repeat does nothing. */
function grantToThoseWithout(call: Call, year: number, source: Sql): Promise<{ created: number }> {
  return call.db.transaction(async () => {
    await lockAccounts(call);
    const granted = await call.db.all<Benefit>(sql`
      INSERT INTO benefits (id, user_id, year, insurance_limit, currency, sick_days_allowed)
      SELECT gen_random_uuid(), u.id, ${year}::int, ${source} WHERE ${employeeWithoutBenefit(year)}
      RETURNING *`);
    await checkEarlierCosts(
      call,
      granted.map(({ id }) => id),
    );
    await audit(
      call,
      granted.map((benefit) => ({
        entity: 'benefit',
        entityId: benefit.id,
        subjectId: benefit.userId,
        action: 'create',
        after: { year, ...valuesOf(benefit) },
      })),
    );
    await hintMedicalChange(
      call,
      granted.map(({ userId }) => userId),
    );
    return { created: granted.length };
  });
}

export function fillBenefits(call: Call, year: number, input: BenefitInput): Promise<{ created: number }> {
  const { insuranceLimit, currency, sickDaysAllowed } = input;
  return grantToThoseWithout(
    call,
    year,
    sql`${insuranceLimit}::numeric, ${currency}, ${sickDaysAllowed}::int FROM users u`,
  );
}

export function copyBenefitsInto(call: Call, year: number): Promise<{ created: number }> {
  return grantToThoseWithout(
    call,
    year,
    sql`
    b.insurance_limit, b.currency, b.sick_days_allowed FROM users u JOIN benefits b ON b.user_id = u.id AND b.year = ${year - 1}`,
  );
}

export function planBenefitCopy({ db }: Call, year: number): Promise<BenefitCopyPlan> {
  return db.one(sql`
    SELECT count(*) FILTER (WHERE target.id IS NULL AND source.id IS NOT NULL)::int AS copied,
      count(target.id)::int AS already_set,
      count(*) FILTER (WHERE target.id IS NULL AND source.id IS NULL)::int AS nothing_to_copy
    FROM users u
    LEFT JOIN benefits source ON source.user_id = u.id AND source.year = ${year - 1}
    LEFT JOIN benefits target ON target.user_id = u.id AND target.year = ${year}
    WHERE ${actingAs('u', 'employee')}`);
}
