import { notFound, refuse, type KeyDate, type Page, type PageQuery } from '@docketwell/domain';
import type { Call } from '../../call';
import { sql } from '../../db/sql';
import { readPageInTwoParts, type Order } from '../../http/paging';
import { readPageOfCase, visibleCases } from '../cases/scope';

const select = sql`
  SELECT k.id, k.case_id, k.procedure_id, k.source, k.procedure_kind, k.date, k.time, k.label, k.done_at FROM key_dates k`;

const keys: Order<KeyDate>['keys'] = [
  [sql`k.date`, 'date', 'date'],
  [sql`k.id`, 'uuid', 'id'],
];

export async function readKeyDate({ db, caller }: Call, id: string): Promise<KeyDate> {
  const found = await db.first<KeyDate>(
    sql`${select} JOIN cases c ON c.id = k.case_id WHERE k.id = ${id} AND ${visibleCases(caller)}`,
  );
  return found ?? refuse(notFound('date'));
}

/** Open dates, soonest first, then the done ones, latest first. */
export function listKeyDates(call: Call, caseId: string, query: PageQuery): Promise<Page<KeyDate>> {
  return readPageOfCase(call, caseId, (allowed) =>
    readPageInTwoParts(
      call.db,
      query,
      {
        select,
        where: sql`k.case_id = ${caseId} AND k.done_at IS NULL AND ${allowed}`,
        order: { direction: 'ASC', keys },
      },
      {
        select,
        where: sql`k.case_id = ${caseId} AND k.done_at IS NOT NULL AND ${allowed}`,
        order: { direction: 'DESC', keys },
      },
    ),
  );
}
