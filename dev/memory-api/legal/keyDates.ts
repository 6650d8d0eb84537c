import {
  changeOf,
  keyDateDetails,
  keyDateTitle,
  LEGAL_ROLES,
  parseInput,
  type CalendarDate,
  type KeyDate,
  type KeyDateDetails,
} from '@docketwell/domain';
import type { Api } from '../../../src/types/api';
import type { Call, Routes } from '../call';
import { ascending, pageOf, required, where } from '../lists';
import { inCase, inVisibleCases, requireLiveCase } from '../scopes';
import { insert, removeWhere, type CaseRow } from '../tables';
import { recordActivity } from './activity';

type Origin = Pick<KeyDate, 'caseId' | 'procedureId' | 'source' | 'procedureKind'> & Partial<KeyDate>;

/** Soonest first. A Closed case has none. */
export function openKeyDates({ keyDates }: Call, { id, status }: CaseRow): KeyDate[] {
  const open = status === 'Closed' ? [] : where(keyDates, { caseId: id, doneAt: null });
  return ascending(open, ({ date, time }) => date + (time ?? ''));
}

/** A date that moves is open again. */
export function setKeyDate({ keyDates }: Call, origin: Origin, date: CalendarDate | null): void {
  const place = { caseId: origin.caseId, procedureId: origin.procedureId, source: origin.source };
  const [held] = where(keyDates, place);
  if (!date) removeWhere(keyDates, place);
  else if (held) Object.assign(held, origin, { date, doneAt: date === held.date ? held.doneAt : null });
  else insert(keyDates, { time: null, label: null, ...origin, date, doneAt: null });
}

const requireKeyDate = (call: Call, id: string): KeyDate => required(inVisibleCases(call, call.keyDates), id, 'date');

export function changeKeyDate(
  call: Call,
  id: string,
  action: 'done' | 'reopen' | 'update',
  details?: KeyDateDetails,
): KeyDate {
  const keyDate = requireKeyDate(call, id);
  const change = details && changeOf(keyDate, details);
  const after = { title: keyDateTitle(keyDate.procedureKind, keyDate.label), date: keyDate.date, ...change?.after };
  recordActivity(call, requireLiveCase(call, keyDate.caseId), {
    entity: 'key_date',
    entityId: id,
    action,
    ...change,
    after,
  });
  return Object.assign(keyDate, details ?? { doneAt: action === 'done' ? call.now : null });
}

export const keyDateCalls = ({ read, write }: Routes): Api['keyDates'] => ({
  list: read(LEGAL_ROLES, (call, caseId, query) => {
    const dates = ascending(inCase(call, call.keyDates, caseId), ({ date }) => date);
    return pageOf([...where(dates, { doneAt: null }), ...dates.filter(({ doneAt }) => doneAt).reverse()], query);
  }),
  get: read(LEGAL_ROLES, requireKeyDate),
  describe: write(LEGAL_ROLES, (call, id, details) =>
    changeKeyDate(call, id, 'update', parseInput(keyDateDetails, details)),
  ),
  markDone: write(LEGAL_ROLES, (call, id) => changeKeyDate(call, id, 'done')),
  reopen: write(LEGAL_ROLES, (call, id) => changeKeyDate(call, id, 'reopen')),
});
