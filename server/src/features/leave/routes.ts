import { approvalQuery, decisionInput, leaveInput, leaveQuery, pageQuery } from '@docketwell/domain';
import { createRoute, route, type Route } from '../../http/route';
import { listApprovals, listOwnLeave, listStrandedLeave } from './presenter';
import { actOnLeave, requestLeave } from './service';

export const leaveRoutes: Route[] = [
  route('GET /leave-requests', ['employee'], (call, { query }) => listOwnLeave(call, query(leaveQuery))),
  createRoute('POST /leave-requests', ['employee'], (call, { body }) => requestLeave(call, body(leaveInput))),
  route('GET /leave-requests/stranded', ['admin'], (call, { query }) => listStrandedLeave(call, query(pageQuery))),
  route('GET /approvals', ['manager'], (call, { query }) => listApprovals(call, query(approvalQuery))),
  route('POST /leave-requests/:id/approve', ['manager'], (call, { id, body }) =>
    actOnLeave(call, id(), 'approve', body(decisionInput)),
  ),
  route('POST /leave-requests/:id/reject', ['manager'], (call, { id, body }) =>
    actOnLeave(call, id(), 'reject', body(decisionInput)),
  ),
  route('POST /leave-requests/:id/cancel', ['employee'], (call, { id, body }) =>
    actOnLeave(call, id(), 'cancel', body(decisionInput)),
  ),
];
