import {
  hasRole,
  insuranceBalance,
  sickDayBalance,
  toMoney,
  yearOf,
  type Benefit,
  type BenefitQuery,
  type ManagedUser,
  type MedicalSummary,
  type Page,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, matchesSearch, sql, type Sql } from '../../db/sql';
import { mapPage, readPageByName } from '../../http/paging';
import { listOwnAppointments } from '../appointments/presenter';
import { listUsers } from '../users/presenter';
import { actingAs, APPROVER_NAME } from '../users/standing';
import { readBenefitInUse } from './usage';

export function employeeWithoutBenefit(year: number): Sql {
  return sql`${actingAs('u', 'employee')} AND NOT EXISTS (SELECT FROM benefits own WHERE own.user_id = u.id AND own.year = ${year})`;
}

/** Everybody's for an admin, and otherwise the caller's own. */
export async function listBenefits({ db, caller, today }: Call, query: BenefitQuery): Promise<Page<Benefit>> {
  const page = await readPageByName<Benefit>(db, query, {
    columns: sql`b.id, b.user_id, u.full_name AS user_name, b.year, b.insurance_limit, b.currency, b.sick_days_allowed`,
    from: sql`benefits b JOIN users u ON u.id = b.user_id`,
    table: 'u',
    where: allOf(
      sql`b.year = ${query.year ?? yearOf(today)}`,
      !hasRole(caller, 'admin') && sql`b.user_id = ${caller.id}`,
      query.userId && sql`b.user_id = ${query.userId}`,
      matchesSearch(sql`u.search_text`, query.q),
    ),
  });
  return mapPage(page, (benefit) => ({
    ...benefit,
    insuranceLimit: toMoney(benefit.insuranceLimit, benefit.currency),
  }));
}

export function listEmployeesWithoutBenefit(call: Call, query: BenefitQuery): Promise<Page<ManagedUser>> {
  return listUsers(call, query, employeeWithoutBenefit(query.year ?? yearOf(call.today)));
}

export async function readMedicalSummary(call: Call, year = yearOf(call.today)): Promise<MedicalSummary> {
  const { db, caller } = call;
  const [benefit, upcoming, { approverName }] = await Promise.all([
    readBenefitInUse(db, caller.id, year),
    listOwnAppointments(call, { view: 'upcoming', limit: 1 }),
    db.one<{ approverName: string | null }>(
      sql`SELECT ${APPROVER_NAME} AS approver_name FROM users u WHERE u.id = ${caller.id}`,
    ),
  ]);
  return {
    year,
    insurance: benefit ? insuranceBalance(benefit, benefit.used) : null,
    sickDays: benefit ? sickDayBalance(benefit.sickDaysAllowed, benefit.taken) : null,
    nextAppointment: upcoming.items[0] ?? null,
    approverName,
  };
}
