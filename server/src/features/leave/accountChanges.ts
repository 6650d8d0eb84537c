import type { Call } from '../../call';
import { announceLeave } from './announce';

// The caller holds the employee's lock.

export async function cancelPendingLeave(call: Call, userIds: string[]): Promise<void> {
  for (const request of await call.db.LeaveRequest.findAll({ where: { userId: userIds, status: 'Pending' } })) {
    await announceLeave(call, 'cancel', await request.update({ status: 'Cancelled' }), 'Pending');
  }
}

export async function reroutePendingLeave(call: Call, userId: string, managerId: string): Promise<void> {
  for (const request of await call.db.LeaveRequest.findAll({ where: { userId, status: 'Pending' } })) {
    await announceLeave(call, 'assign', await request.update({ managerId }));
  }
}
