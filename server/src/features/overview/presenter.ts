import { CASE_STATUSES, CASE_TYPES, yearOf, type CalendarDate, type Case, type CaseOverview } from '@docketwell/domain';
import type { Call } from '../../call';
import { join, sql } from '../../db/sql';
import { countOfCases } from '../cases/counts';
import { CASE_VIEW_CONDITIONS, casesMatching } from '../cases/filters';

// Each figure uses the condition of the list that it leads to, so the two cannot disagree.

interface Group extends Pick<Case, 'status' | 'type' | 'lawyerId' | 'lawyerName' | 'needsLawyer'> {
  count: number;
  overdue: number;
  quiet: number;
}

const MONTHS = 12;

/** One pass over the live cases. Whether a case needs a lawyer is the same for its whole group. */
function groupLiveCases(call: Call): Promise<Group[]> {
  const { overdue, quiet, needs_lawyer: needsLawyer } = CASE_VIEW_CONDITIONS;
  return call.db.all(sql`
    SELECT c.*, lawyer.full_name AS lawyer_name, ${needsLawyer(call)} AS needs_lawyer
    FROM (
      SELECT c.lawyer_id, c.status, c.type, count(*)::int,
        count(*) FILTER (WHERE ${overdue(call)})::int AS overdue, count(*) FILTER (WHERE ${quiet(call)})::int AS quiet
      FROM cases c WHERE ${casesMatching(call, { view: 'live' })} GROUP BY 1, 2, 3
    ) c LEFT JOIN users lawyer ON lawyer.id = c.lawyer_id
    ORDER BY lawyer.search_text`);
}

function monthsUpTo(today: CalendarDate): string[] {
  const firstMonth = Number(today.slice(5, 7)) - MONTHS;
  return Array.from({ length: MONTHS }, (_, step) =>
    new Date(Date.UTC(yearOf(today), firstMonth + step)).toISOString().slice(0, 7),
  );
}

function countByMonth(call: Call): Promise<CaseOverview['byMonth']> {
  const months = monthsUpTo(call.today).map(
    (month) => sql`
      SELECT ${month}::text AS month, ${countOfCases(casesMatching(call, { openedIn: month }))} AS opened,
        ${countOfCases(casesMatching(call, { closedIn: month }))} AS closed`,
  );
  return call.db.all(sql`${join(months, ' UNION ALL ')} ORDER BY month`);
}

function countByLawyer(groups: Group[]): CaseOverview['byLawyer'] {
  const lawyers = new Map<string, CaseOverview['byLawyer'][number]>();
  for (const { lawyerId, lawyerName, count } of groups) {
    if (lawyerId && lawyerName)
      lawyers.set(lawyerId, { lawyerId, lawyerName, count: count + (lawyers.get(lawyerId)?.count ?? 0) });
  }
  return [...lawyers.values()].sort((one, other) => other.count - one.count);
}

export async function readOverview(call: Call): Promise<CaseOverview> {
  const [groups, byMonth] = await Promise.all([groupLiveCases(call), countByMonth(call)]);
  const sum = (figure: (group: Group) => number): number => groups.reduce((total, group) => total + figure(group), 0);
  const countWhere = (fits: (group: Group) => boolean): number => sum((group) => (fits(group) ? group.count : 0));

  return {
    live: sum(({ count }) => count),
    overdue: sum(({ overdue }) => overdue),
    quiet: sum(({ quiet }) => quiet),
    needsLawyer: countWhere(({ needsLawyer }) => needsLawyer),
    byStatus: CASE_STATUSES.filter((status) => status !== 'Closed').map((status) => ({
      status,
      count: countWhere((group) => group.status === status),
    })),
    byType: CASE_TYPES.map((type) => ({ type, count: countWhere((group) => group.type === type) })),
    byLawyer: countByLawyer(groups),
    byMonth,
  };
}
