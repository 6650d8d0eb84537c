import { hasRole, yearOf, type AdminCounts, type HomeCounts, type MedicalCounts, type Role } from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, sql, type Sql } from '../../db/sql';
import { APPOINTMENT_VIEWS } from '../appointments/presenter';
import { ownAppointments } from '../appointments/scope';
import { employeeWithoutBenefit } from '../benefits/presenter';
import { countForDepartment, countForLawyer } from '../cases/counts';
import { LEAVE_REQUESTS, ownLeave, routedToCaller, STRANDED } from '../leave/scope';
import { countUnreadNotices } from '../notices/inbox';
import { EMPLOYEE_WITHOUT_MANAGER } from '../users/standing';

// Each count uses the condition of the list that it leads to, so the two cannot disagree.

const count = (from: Sql, ...where: Sql[]): Sql => sql`(SELECT count(*)::int FROM ${from} WHERE ${allOf(...where)})`;

const APPOINTMENTS = sql`appointments a`;
const USERS = sql`users u`;
const PENDING = sql`r.status = 'Pending'`;

function countForEmployee({ db, caller, clock }: Call): Promise<MedicalCounts> {
  return db.one(sql`
    SELECT ${count(LEAVE_REQUESTS, ownLeave(caller), PENDING)} AS pending_requests,
      ${count(APPOINTMENTS, ownAppointments(caller), APPOINTMENT_VIEWS.upcoming(clock()))} AS upcoming_appointments`);
}

function countForManager({ db, caller }: Call): Promise<{ pending: number }> {
  return db.one(sql`SELECT ${count(LEAVE_REQUESTS, routedToCaller(caller), PENDING)} AS pending`);
}

function countForAdmin({ db, clock, today }: Call): Promise<AdminCounts> {
  return db.one(sql`
    SELECT ${count(APPOINTMENTS, APPOINTMENT_VIEWS.due(clock()))} AS outcomes_due,
      ${count(USERS, employeeWithoutBenefit(yearOf(today)))} AS without_benefit,
      ${count(USERS, EMPLOYEE_WITHOUT_MANAGER)} AS without_manager,
      ${count(LEAVE_REQUESTS, STRANDED)} AS stranded_requests`);
}

export async function readHomeCounts(call: Call): Promise<HomeCounts> {
  const tile = async <Counts>(role: Role, read: (call: Call) => Promise<Counts>): Promise<Counts | null> =>
    hasRole(call.caller, role) ? read(call) : null;

  const [legalDept, lawyer, medical, approvals, admin, inbox] = await Promise.all([
    tile('legal_officer', countForDepartment),
    tile('lawyer', countForLawyer),
    tile('employee', countForEmployee),
    tile('manager', countForManager),
    tile('admin', countForAdmin),
    countUnreadNotices(call),
  ]);
  return { legalDept, lawyer, medical, approvals, admin, inbox };
}
