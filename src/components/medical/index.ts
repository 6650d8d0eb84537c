export * from './AppointmentCard';
export * from './CancelAppointment';
export * from './LeaveCard';
