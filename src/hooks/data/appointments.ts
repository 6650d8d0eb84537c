import type { Appointment, AppointmentQuery } from '@docketwell/domain';
import { useApp } from '../../stores/context';
import type { Api } from '../../types/api';
import { useList, useRead, type ListRead, type Read } from './reads';
import { useWrites } from './writes';

/** `all` is for admins. */
export function useAppointments(whose: 'own' | 'all', query: AppointmentQuery): ListRead<Appointment> {
  const list = useApp().api.appointments[whose];
  return useList({
    key: ['medical', 'appointments', whose, query],
    read: (page) => list({ ...query, ...page }),
    filtered: true,
  });
}

export function useAppointment(id: string): Read<Appointment> {
  const { appointments } = useApp().api;
  return useRead({ key: ['medical', 'appointment', id], read: () => appointments.get(id) });
}

export function useAppointmentWrites(): Pick<Api['appointments'], 'book' | 'cancel' | 'recordOutcome'> {
  return useWrites('medical', useApp().api.appointments, 'book', 'cancel', 'recordOutcome');
}
