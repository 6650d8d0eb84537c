import { hasRole, isNewFor, ROLES, type HomeCounts, type LawyerCounts, type Role } from '@docketwell/domain';
import type { Api } from '../../../src/types/api';
import { listNotices } from '../agenda/notices';
import type { Call, Routes } from '../call';
import { listCases } from '../legal/caseReads';
import { where } from '../lists';
import { listAppointments } from '../medical/appointments';
import { employeesWithoutBenefit } from '../medical/benefits';
import { strandedLeave } from '../medical/leave';
import { own, routedLeave, visibleAppointments } from '../scopes';
import { readMe } from './signIn';
import { listUsers } from './users';

function overdueAndUnread(call: Call, mine: boolean): Omit<LawyerCounts, 'newCases'> {
  return {
    overdue: listCases(call, { mine, view: 'overdue' }).length,
    unreadMessages: listCases(call, { mine }).reduce((sum, { unreadMessages }) => sum + unreadMessages, 0),
  };
}

function readHomeCounts(call: Call): HomeCounts {
  const tile = <Counts>(role: Role, counts: Counts): Counts | null => (hasRole(call.caller, role) ? counts : null);
  return {
    legalDept: tile('legal_officer', {
      needsLawyer: listCases(call, { view: 'needs_lawyer' }).length,
      ...overdueAndUnread(call, false),
    }),
    lawyer: tile('lawyer', {
      newCases: call.cases.filter((row) => isNewFor(call.caller, row)).length,
      ...overdueAndUnread(call, true),
    }),
    medical: tile('employee', {
      pendingRequests: where(own(call, call.leave), { status: 'Pending' }).length,
      upcomingAppointments: listAppointments(call, own(call, call.appointments), { view: 'upcoming' }).length,
    }),
    approvals: tile('manager', { pending: where(routedLeave(call), { status: 'Pending' }).length }),
    admin: tile('admin', {
      outcomesDue: listAppointments(call, visibleAppointments(call), { view: 'due' }).length,
      withoutBenefit: employeesWithoutBenefit(call, {}).length,
      withoutManager: listUsers(call, { withoutManager: true }).length,
      strandedRequests: strandedLeave(call).length,
    }),
    inbox: { unread: where(listNotices(call), { readAt: null }).length },
  };
}

export const meCalls = ({ read }: Routes): Api['me'] => ({
  get: read(ROLES, readMe),
  homeCounts: read(ROLES, readHomeCounts),
});
