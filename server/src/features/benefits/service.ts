import { randomUUID } from 'node:crypto';
import {
  benefitChangeProblem,
  earlierCostProblem,
  enforce,
  type Benefit,
  type BenefitCopyPlan,
  type BenefitInput,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { sql, type Sql } from '../../db/sql';
import { lockAccounts, lockUser } from '../users/locks';
import { actingAs } from '../users/standing';
import { employeeWithoutBenefit } from './presenter';
import { readBenefitInUse, readEarlierCosts } from './usage';
import { announceBenefits, saveBenefits } from './writes';

async function checkEarlierCosts({ db }: Call, benefitIds: readonly string[]): Promise<void> {
  for (const cost of await readEarlierCosts(db, benefitIds)) enforce(earlierCostProblem(cost));
}

export function setBenefit(call: Call, userId: string, year: number, input: BenefitInput): Promise<Benefit> {
  const { db } = call;
  return db.transaction(async () => {
    await lockAccounts(call);
    const { fullName } = await lockUser(call, userId);
    const before = await readBenefitInUse(db, userId, year);
    if (before) enforce(benefitChangeProblem(before, input));

    const id = before?.id ?? randomUUID();
    await saveBenefits(call, year, [{ id, userId, before, after: input }]);
    if (!before) await checkEarlierCosts(call, [id]);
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
    await announceBenefits(
      call,
      year,
      granted.map(({ id, userId, ...after }) => ({ id, userId, after })),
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
