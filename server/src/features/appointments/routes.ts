import { appointmentQuery, bookingInput } from '@docketwell/domain';
import { createRoute, route, type Route } from '../../http/route';
import { bookAppointment } from './booking';
import { cancelAppointment } from './cancellation';
import { recordOutcome } from './outcomes';
import { listAllAppointments, listOwnAppointments, readAppointment } from './presenter';
import { cancelProviderBookings } from './providerClosure';

export const appointmentRoutes: Route[] = [
  route('GET /appointments', ['employee'], (call, { query }) => listOwnAppointments(call, query(appointmentQuery))),
  createRoute('POST /appointments', ['employee'], (call, { body }) => bookAppointment(call, body(bookingInput))),
  route('GET /appointments/:id', ['admin', 'employee'], (call, { id }) => readAppointment(call, id())),
  route('POST /appointments/:id/cancel', ['admin', 'employee'], (call, { id }) => cancelAppointment(call, id())),
  route('GET /outcomes', ['admin'], (call, { query }) => listAllAppointments(call, query(appointmentQuery))),
  route('PUT /appointments/:id/outcome', ['admin'], (call, { id, req }) => recordOutcome(call, id(), req.body)),
  route('POST /providers/:id/cancel-bookings', ['admin'], (call, { id }) => cancelProviderBookings(call, id())),
];
