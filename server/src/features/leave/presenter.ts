import {
  notFound,
  refuse,
  sickDayBalance,
  type ApprovalQuery,
  type LeaveDates,
  type LeaveQuery,
  type LeaveRequest,
  type Page,
  type PageQuery,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, sql, type Sql } from '../../db/sql';
import { mapPage, readPage, type Order } from '../../http/paging';
import { SICK_DAYS_TAKEN } from '../benefits/usage';
import { documentLinkFor } from '../documents/links';
import { LEAVE_REQUESTS, ownLeave, routedToCaller, STRANDED, visibleLeave } from './scope';

type Selected = Omit<LeaveRequest, 'balance'> & { allowed: number; taken: number };

const LEAVE_DATES: Sql = sql`r.id, r.user_id, u.full_name AS user_name, r.start_date, r.end_date, r.working_days, r.status`;

const select = sql`
  SELECT ${LEAVE_DATES}, r.reason, r.manager_comment, r.created_at, r.decided_at,
    r.manager_id, (SELECT full_name FROM users WHERE id = r.manager_id) AS manager_name,
    r.certificate_document_id, ${documentLinkFor(sql`r.certificate_document_id`)} AS certificate,
    b.sick_days_allowed AS allowed, ${SICK_DAYS_TAKEN} AS taken
  FROM ${LEAVE_REQUESTS} JOIN benefits b ON b.user_id = r.user_id AND b.year = r.year`;

const BY_START: Order<LeaveDates>['keys'] = [
  [sql`r.start_date`, 'date', 'startDate'],
  [sql`r.id`, 'uuid', 'id'],
];
const LONGEST_WAITING: Order<Selected> = {
  direction: 'ASC',
  keys: [
    [sql`r.created_at`, 'timestamptz', 'createdAt'],
    [sql`r.id`, 'uuid', 'id'],
  ],
};
const LATEST_DECIDED: Order<Selected> = {
  direction: 'DESC',
  keys: [
    [sql`r.decided_at`, 'timestamptz', 'decidedAt'],
    [sql`r.id`, 'uuid', 'id'],
  ],
};

function present({ allowed, taken, ...request }: Selected): LeaveRequest {
  return { ...request, balance: sickDayBalance(allowed, taken) };
}

export async function readLeaveRequest({ db, caller }: Call, id: string): Promise<LeaveRequest> {
  const row = await db.first<Selected>(sql`${select} WHERE r.id = ${id} AND ${visibleLeave(caller)}`);
  return present(row ?? refuse(notFound('request')));
}

export async function listOwnLeave({ db, caller }: Call, query: LeaveQuery): Promise<Page<LeaveRequest>> {
  const where = allOf(
    ownLeave(caller),
    query.year && sql`r.year = ${query.year}`,
    query.status && sql`r.status = ${query.status}`,
  );
  return mapPage(
    await readPage<Selected>(db, query, { select, where, order: { direction: 'DESC', keys: BY_START } }),
    present,
  );
}

export async function listApprovals({ db, caller }: Call, query: ApprovalQuery): Promise<Page<LeaveRequest>> {
  const where = allOf(
    routedToCaller(caller),
    query.decided ? sql`r.decided_at IS NOT NULL` : sql`r.status = 'Pending'`,
  );
  return mapPage(
    await readPage(db, query, { select, where, order: query.decided ? LATEST_DECIDED : LONGEST_WAITING }),
    present,
  );
}

export function listStrandedLeave({ db }: Call, query: PageQuery): Promise<Page<LeaveDates>> {
  return readPage<LeaveDates>(db, query, {
    select: sql`SELECT ${LEAVE_DATES} FROM ${LEAVE_REQUESTS}`,
    where: STRANDED,
    order: { direction: 'ASC', keys: BY_START },
  });
}
