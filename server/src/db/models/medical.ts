import type { AppointmentStatus, Benefit, LeaveDates, Money, Provider } from '@docketwell/domain';
import { DataTypes, type ModelStatic, type Sequelize } from 'sequelize';
import { idColumn, type Row } from './columns';

const { ARRAY, BOOLEAN, DATE, DATEONLY, DECIMAL, INTEGER, TEXT, UUID } = DataTypes;

export type BenefitRow = Row<Omit<Benefit, 'userName'>>;

export type ProviderRow = Row<Provider & { searchText: string; idempotencyKey: string | null }>;

export type AppointmentRow = Row<{
  id: string;
  userId: string;
  providerId: string;
  start: Date;
  end: Date;
  /** The benefit year that its cost counts in. */
  year: number;
  reason: string;
  status: AppointmentStatus;
  cost: Money | null;
  reportDocumentId: string | null;
  idempotencyKey: string | null;
}>;

export type LeaveRequestRow = Row<
  Omit<LeaveDates, 'userName'> & {
    year: number;
    reason: string;
    certificateDocumentId: string | null;
    managerId: string;
    managerComment: string | null;
    createdAt: Date;
    decidedAt: Date | null;
    idempotencyKey: string | null;
  }
>;

export interface MedicalModels {
  Benefit: ModelStatic<BenefitRow>;
  Provider: ModelStatic<ProviderRow>;
  Appointment: ModelStatic<AppointmentRow>;
  LeaveRequest: ModelStatic<LeaveRequestRow>;
}

export function defineMedicalModels(sequelize: Sequelize): MedicalModels {
  return {
    Benefit: sequelize.define<BenefitRow>('benefits', {
      id: idColumn,
      userId: UUID,
      year: INTEGER,
      insuranceLimit: DECIMAL,
      currency: TEXT,
      sickDaysAllowed: INTEGER,
    }),
    Provider: sequelize.define<ProviderRow>('providers', {
      id: idColumn,
      name: TEXT,
      type: TEXT,
      city: TEXT,
      slotMinutes: INTEGER,
      openHours: TEXT,
      openWeekdays: ARRAY(INTEGER),
      active: BOOLEAN,
      searchText: TEXT,
      idempotencyKey: TEXT,
    }),
    Appointment: sequelize.define<AppointmentRow>('appointments', {
      id: idColumn,
      userId: UUID,
      providerId: UUID,
      start: DATE,
      end: DATE,
      year: INTEGER,
      reason: TEXT,
      status: TEXT,
      cost: DECIMAL,
      reportDocumentId: UUID,
      idempotencyKey: TEXT,
    }),
    LeaveRequest: sequelize.define<LeaveRequestRow>('leave_requests', {
      id: idColumn,
      userId: UUID,
      startDate: DATEONLY,
      endDate: DATEONLY,
      year: INTEGER,
      workingDays: INTEGER,
      reason: TEXT,
      certificateDocumentId: UUID,
      status: TEXT,
      managerId: UUID,
      managerComment: TEXT,
      createdAt: DATE,
      decidedAt: DATE,
      idempotencyKey: TEXT,
    }),
  };
}
