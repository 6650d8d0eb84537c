import type { Attributes } from 'sequelize';
import type { Call } from '../../call';
import type { CaseRow } from '../../db/models/legal';
import { notify, type NoticeDraft } from '../notices/notify';
import { idsActingAs } from '../users/standing';

/** Ends every write inside a case: saves the case with its new last activity, and tells those who can see it. */
export async function recordActivity(
  call: Call,
  legalCase: CaseRow,
  changes: Partial<Attributes<CaseRow>>,
  notice?: Omit<NoticeDraft, 'userId' | 'caseId'>,
): Promise<void> {
  await legalCase.set({ ...changes, updatedAt: call.clock() }).save();

  const { id: caseId, lawyerId } = legalCase;
  const officers = await idsActingAs(call.db, 'legal_officer');
  const audience = lawyerId && !officers.includes(lawyerId) ? [...officers, lawyerId] : officers;
  if (notice)
    await notify(
      call,
      audience.map((userId) => ({ ...notice, userId, caseId })),
    );
  call.live.hint(audience, { topic: 'legal', caseId });
}
