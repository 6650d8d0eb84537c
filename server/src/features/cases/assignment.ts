import {
  changeOf,
  countOf,
  enforce,
  handoverProblem,
  lawyerProblem,
  LINKS,
  statusOnceAssigned,
  type HandoverInput,
} from '@docketwell/domain';
import type { Call } from '../../call';
import type { CaseRow } from '../../db/models/legal';
import { allOf, sql } from '../../db/sql';
import { audit, type AuditDraft } from '../audit/record';
import { mailNotice, notify, retractAssignments } from '../notices/notify';
import { idsActingAs } from '../users/standing';
import { LIVE } from './filters';
import { lockCases } from './scope';

/** Gives locked cases, all held by one lawyer or by none, to another. */
export async function assignCases(call: Call, cases: CaseRow[], lawyerId: string): Promise<void> {
  const { db, clock, live } = call;
  const [first] = cases;
  if (!first) return;
  const former = first.lawyerId ? await db.User.findByPk(first.lawyerId) : null;
  const lawyer = await db.User.findByPk(lawyerId);
  enforce(lawyerProblem(lawyer));

  const entries = cases.map(({ id, status }): AuditDraft => ({
    entity: 'case',
    entityId: id,
    caseId: id,
    action: 'assign',
    ...changeOf(
      { lawyerId: first.lawyerId, lawyerName: former?.fullName ?? null, status },
      { lawyerId, lawyerName: lawyer?.fullName, status: statusOnceAssigned(status) },
    ),
  }));
  await audit(call, entries);

  const id = cases.map((legalCase) => legalCase.id);
  for (const status of new Set(cases.map((legalCase) => legalCase.status))) {
    const assigned = { lawyerId, lawyerSeenAt: null, status: statusOnceAssigned(status), updatedAt: clock() };
    await db.Case.update(assigned, { where: { id, status } });
  }

  if (former) await retractAssignments(call, former.id, id);
  await notify(
    call,
    id.map((caseId) => ({ userId: lawyerId, kind: 'case_assigned', caseId })),
  );
  await mailNotice(
    call,
    [lawyerId],
    cases.length === 1
      ? { kind: 'assignments', subject: `Case ${first.number} was assigned to you`, link: LINKS.case(first.id) }
      : { kind: 'assignments', subject: `${countOf(cases.length, 'case')} were assigned to you`, link: LINKS.myCases },
  );
  // The last hint that the former lawyer gets: their app reads again, is refused, and drops the cases.
  live.hint([first.lawyerId, lawyerId, ...(await idsActingAs(db, 'legal_officer'))], { topic: 'legal' });
}

export function handOverCases(
  call: Call,
  { fromLawyerId, toLawyerId, caseIds }: HandoverInput,
): Promise<{ moved: number }> {
  return call.db.transaction(async () => {
    const cases = await lockCases(
      call,
      allOf(sql`c.lawyer_id = ${fromLawyerId}`, LIVE, caseIds && sql`c.id = ANY (${caseIds})`),
    );
    enforce(handoverProblem(cases.length, caseIds));
    await assignCases(call, cases, toLawyerId);
    // The lawyer is a field of the form, so a form opened before the handover must not undo it.
    await call.db.Case.increment('version', { where: { id: cases.map(({ id }) => id) } });
    return { moved: cases.length };
  });
}
