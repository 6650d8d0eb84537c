import type { BenefitInput, BenefitUse, EarlierCost } from '@docketwell/domain';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';

// Both speak of the benefit `b`. The sums are PostgreSQL's, so money never passes through a float.

export const INSURANCE_USED: Sql = sql`(
  SELECT coalesce(sum(visit.cost), 0) FROM appointments visit
  WHERE visit.user_id = b.user_id AND visit.year = b.year AND visit.status = 'Attended')`;

export const SICK_DAYS_TAKEN: Sql = sql`(
  SELECT coalesce(sum(taken.working_days), 0)::int FROM leave_requests taken
  WHERE taken.user_id = b.user_id AND taken.year = b.year AND taken.status = 'Approved')`;

export type BenefitInUse = BenefitInput & BenefitUse & { id: string; userId: string };

export function readBenefitsInUse(db: Queries, userIds: readonly string[], year: number): Promise<BenefitInUse[]> {
  return db.all(sql`
    SELECT b.id, b.user_id, b.insurance_limit, b.currency, b.sick_days_allowed,
      ${INSURANCE_USED} AS used, ${SICK_DAYS_TAKEN} AS taken
    FROM benefits b WHERE b.user_id = ANY (${userIds}) AND b.year = ${year}`);
}

export async function readBenefitInUse(db: Queries, userId: string, year: number): Promise<BenefitInUse | undefined> {
  return (await readBenefitsInUse(db, [userId], year))[0];
}

/** Call it with the benefits just created: costs recorded before them now take their currency. */
export function readEarlierCosts(
  db: Queries,
  benefitIds: readonly string[],
): Promise<(EarlierCost & { userId: string })[]> {
  return db.all(sql`
    SELECT a.cost, b.currency, b.user_id, u.full_name AS user_name
    FROM benefits b JOIN users u ON u.id = b.user_id JOIN appointments a ON a.user_id = b.user_id AND a.year = b.year
    WHERE b.id = ANY (${benefitIds}) AND a.cost IS NOT NULL`);
}
