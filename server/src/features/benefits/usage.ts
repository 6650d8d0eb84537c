import type { BenefitInput, BenefitUse } from '@docketwell/domain';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';

// Both speak of the benefit `b`. The sums are PostgreSQL's, so money never passes through a float.

export const INSURANCE_USED: Sql = sql`(
  SELECT coalesce(sum(visit.cost), 0) FROM appointments visit
  WHERE visit.user_id = b.user_id AND visit.year = b.year AND visit.status = 'Attended')`;

export const SICK_DAYS_TAKEN: Sql = sql`(
  SELECT coalesce(sum(taken.working_days), 0)::int FROM leave_requests taken
  WHERE taken.user_id = b.user_id AND taken.year = b.year AND taken.status = 'Approved')`;

export type BenefitInUse = BenefitInput & BenefitUse & { id: string };

export function readBenefitInUse(db: Queries, userId: string, year: number): Promise<BenefitInUse | undefined> {
  return db.first(sql`
    SELECT b.id, b.insurance_limit, b.currency, b.sick_days_allowed, ${INSURANCE_USED} AS used, ${SICK_DAYS_TAKEN} AS taken
    FROM benefits b WHERE b.user_id = ${userId} AND b.year = ${year}`);
}
