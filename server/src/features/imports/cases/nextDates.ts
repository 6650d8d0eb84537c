import type { CalendarDate } from '@docketwell/domain';
import type { Call } from '../../../call';
import { recordActivity } from '../../cases/activity';
import { lockLiveCase } from '../../cases/scope';
import { auditKeyDate } from '../../key-dates/service';
import { datesOfCase } from '../../key-dates/sync';

export const IMPORTED_DATE = { source: 'import', procedureKind: 'other' } as const;

/** Moves the open date that an earlier import gave the case, or adds one. A procedure's dates are never touched. */
export async function setNextDate(call: Call, caseId: string, date: CalendarDate): Promise<void> {
  const { KeyDate } = call.db;
  const legalCase = await lockLiveCase(call, caseId);
  const held = await KeyDate.findOne({ where: { ...IMPORTED_DATE, caseId, doneAt: null } });
  if (held) {
    const before = { date: held.date };
    await auditKeyDate(call, await held.update({ date }), { action: 'update', before });
  } else {
    await auditKeyDate(call, await KeyDate.create({ ...IMPORTED_DATE, caseId, date }), { action: 'create' });
  }
  await recordActivity(call, legalCase, await datesOfCase(call, caseId));
}
