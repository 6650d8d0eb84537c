import type { Call } from '../../call';
import { lockProvider } from '../providers/service';
import { lockAccounts } from '../users/locks';
import { cancelUpcomingAppointments } from './cancellation';

export function cancelProviderBookings(call: Call, providerId: string): Promise<{ cancelled: number }> {
  return call.db.transaction(async () => {
    // A deactivation cancels some of the same bookings, and would reach them in another order.
    await lockAccounts(call);
    await lockProvider(call, providerId);
    return { cancelled: await cancelUpcomingAppointments(call, { providerId }) };
  });
}
