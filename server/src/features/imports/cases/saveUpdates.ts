import type { Call } from '../../../call';
import { sql } from '../../../db/sql';
import { assignCases } from '../../cases/assignment';
import { lockCases } from '../../cases/scope';
import { editCase, moveCase } from '../../cases/service';
import { setNextDate } from './nextDates';
import type { CaseUpdate } from './updates';

/** Cases that pass between the same two lawyers move together, so that hundreds of them bring one e-mail. */
async function reassign(call: Call, updates: CaseUpdate[]): Promise<void> {
  const handovers = new Map<string, { lawyerId: string; caseIds: string[] }>();
  for (const { stored, lawyerId } of updates) {
    if (!lawyerId) continue;
    const pair = `${stored.lawyerId} ${lawyerId}`;
    const handover = handovers.get(pair) ?? { lawyerId, caseIds: [] };
    handover.caseIds.push(stored.id);
    handovers.set(pair, handover);
  }

  for (const { lawyerId, caseIds } of handovers.values()) {
    await assignCases(call, await lockCases(call, sql`c.id = ANY (${caseIds})`), lawyerId);
    // An import flags nothing New, and a form opened before it must not undo it.
    await call.db.run(sql`
      UPDATE cases SET lawyer_seen_at = ${call.clock()}, version = version + 1 WHERE id = ANY (${caseIds})`);
  }
}

/** Uses the case screens' services. A Closed case is read-only, so reopening comes first and closing last. */
export async function saveUpdates(call: Call, updates: CaseUpdate[]): Promise<void> {
  for (const { stored, status, edit, nextDate } of updates) {
    if (status && stored.status === 'Closed') await moveCase(call, stored.id, status);
    if (edit) await editCase(call, stored.id, edit);
    if (nextDate) await setNextDate(call, stored.id, nextDate);
  }
  await reassign(call, updates);
  for (const { stored, status, closedOn } of updates) {
    if (status && stored.status !== 'Closed') await moveCase(call, stored.id, status, closedOn);
  }
}
