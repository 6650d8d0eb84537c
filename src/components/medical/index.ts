export * from './AppointmentCard';
export * from './BookingActions';
export * from './LeaveCard';
export * from './useCancellation';
