import type { Attributes } from 'sequelize';
import type { Call } from '../../call';
import type { CaseRow } from '../../db/models/legal';
import type { Queries } from '../../db/queries';
import { notify, type NoticeDraft } from '../notices/notify';
import { idsActingAs } from '../users/standing';

export async function audienceOf(db: Queries, { lawyerId }: CaseRow): Promise<string[]> {
  const officers = await idsActingAs(db, 'legal_officer');
  return lawyerId && !officers.includes(lawyerId) ? [...officers, lawyerId] : officers;
}

/** Ends every write inside a case: saves the case with its new last activity, and tells those who can see it. */
export async function recordActivity(
  call: Call,
  legalCase: CaseRow,
  changes: Partial<Attributes<CaseRow>>,
  notice?: Omit<NoticeDraft, 'userId' | 'caseId'>,
): Promise<void> {
  await legalCase.set({ ...changes, updatedAt: call.clock() }).save();

  const caseId = legalCase.id;
  const audience = await audienceOf(call.db, legalCase);
  if (notice)
    await notify(
      call,
      audience.map((userId) => ({ ...notice, userId, caseId })),
    );
  call.live.hint(audience, { topic: 'legal', caseId });
}
