import {
  actsAs,
  commentProblem,
  countWorkingDays,
  enforce,
  LEAVE_MOVES,
  leaveActionProblem,
  leaveProblem,
  NO_APPROVER,
  refuse,
  sickDayBalance,
  yearOf,
  type DecisionInput,
  type LeaveInput,
  type LeaveRequest,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { createOnce } from '../../http/idempotency';
import { readBenefitInUse } from '../benefits/usage';
import { lockCaller, lockUser } from '../users/locks';
import { announceLeave } from './announce';
import { readLeaveRequest } from './presenter';

export async function requestLeave(call: Call, input: LeaveInput): Promise<LeaveRequest> {
  const { db, clock, idempotencyKey } = call;
  const year = yearOf(input.startDate);

  const id = await createOnce(call, db.LeaveRequest, async () => {
    const { id: userId, managerId } = await lockCaller(call);
    const benefit = await readBenefitInUse(db, userId, year);
    enforce(
      leaveProblem(input, {
        hasApprover: !!managerId && actsAs(await db.User.findByPk(managerId), 'manager'),
        balance: benefit ? sickDayBalance(benefit.sickDaysAllowed, benefit.taken) : null,
        requests: await db.LeaveRequest.findAll({ where: { userId, year } }),
      }),
    );

    const request = await db.LeaveRequest.create({
      ...input,
      userId,
      year,
      workingDays: countWorkingDays(input.startDate, input.endDate),
      status: 'Pending',
      managerId: managerId ?? refuse(NO_APPROVER),
      createdAt: clock(),
      idempotencyKey,
    });
    await announceLeave(call, 'create', request);
    return request;
  });
  return readLeaveRequest(call, id);
}

/** The lock is the employee's, since it must also hold their balance still. The second read sees what it waited for. */
export async function lockLeaveRequest(call: Call, id: string): Promise<LeaveRequest> {
  await lockUser(call, (await readLeaveRequest(call, id)).userId);
  return readLeaveRequest(call, id);
}

/** An approver's cancel is the withdrawal of their approval. */
export function actOnLeave(
  call: Call,
  id: string,
  verb: 'approve' | 'reject' | 'cancel',
  { comment }: DecisionInput,
): Promise<LeaveRequest> {
  const { db, caller, clock } = call;
  return db.transaction(async () => {
    const request = await lockLeaveRequest(call, id);
    const action = verb === 'cancel' && request.userId !== caller.id ? 'withdraw' : verb;
    enforce(leaveActionProblem(caller.id, action, request) ?? commentProblem(action, comment));

    const status = LEAVE_MOVES[action].to;
    const decision = action === 'cancel' ? {} : { managerComment: comment, decidedAt: clock() };
    await db.LeaveRequest.update({ status, ...decision }, { where: { id } });
    await announceLeave(call, action, { ...request, status }, request.status);
    return readLeaveRequest(call, id);
  });
}
