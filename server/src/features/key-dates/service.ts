import { changeOf, keyDateTitle, notFound, refuse, type KeyDate, type KeyDateDetails } from '@docketwell/domain';
import type { Call } from '../../call';
import type { KeyDateRow } from '../../db/models/legal';
import { audit, type AuditDraft } from '../audit/record';
import { recordActivity } from '../cases/activity';
import { lockLiveCase } from '../cases/scope';
import { readKeyDate } from './presenter';
import { datesOfCase } from './sync';

export function auditKeyDate(
  call: Call,
  keyDate: KeyDateRow,
  entry: Pick<AuditDraft, 'action' | 'before' | 'after'>,
): Promise<void> {
  const { id, caseId, date, procedureKind, label } = keyDate;
  const after = { title: keyDateTitle(procedureKind, label), date, ...entry.after };
  return audit(call, { entity: 'key_date', entityId: id, caseId, ...entry, after });
}

/** The caller holds the case's lock. */
export async function setDone(call: Call, keyDate: KeyDateRow, done: boolean): Promise<void> {
  if (done === !!keyDate.doneAt) return;
  await keyDate.update({ doneAt: done ? call.clock() : null });
  await auditKeyDate(call, keyDate, { action: done ? 'done' : 'reopen' });
}

async function changeKeyDate(call: Call, id: string, change: (keyDate: KeyDateRow) => Promise<void>): Promise<KeyDate> {
  await call.db.transaction(async () => {
    const legalCase = await lockLiveCase(call, (await readKeyDate(call, id)).caseId, 'date');
    await change((await call.db.KeyDate.findByPk(id)) ?? refuse(notFound('date')));
    await recordActivity(call, legalCase, await datesOfCase(call, legalCase.id));
  });
  return readKeyDate(call, id);
}

export function markKeyDate(call: Call, id: string, done: boolean): Promise<KeyDate> {
  return changeKeyDate(call, id, (keyDate) => setDone(call, keyDate, done));
}

export function describeKeyDate(call: Call, id: string, details: KeyDateDetails): Promise<KeyDate> {
  return changeKeyDate(call, id, async (keyDate) => {
    const change = changeOf(keyDate, details);
    if (change) await auditKeyDate(call, keyDate, { action: 'update', ...change });
    await keyDate.update(details);
  });
}
