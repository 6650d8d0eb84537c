import type {
  Appointment,
  AppointmentQuery,
  ApprovalQuery,
  Benefit,
  BenefitCopyPlan,
  BenefitInput,
  BenefitQuery,
  BookingInput,
  CalendarDate,
  DaySlots,
  DecisionInput,
  LeaveAction,
  LeaveDates,
  LeaveInput,
  LeaveQuery,
  LeaveRequest,
  ManagedUser,
  MedicalSummary,
  OutcomeInput,
  Page,
  PageQuery,
  Provider,
  ProviderChanges,
  ProviderInput,
  ProviderQuery,
} from '@docketwell/domain';

export interface MedicalApi {
  benefits: {
    summary(year: number): Promise<MedicalSummary>;
    list(query: BenefitQuery): Promise<Page<Benefit>>;
    missing(query: BenefitQuery): Promise<Page<ManagedUser>>;
    planCopy(intoYear: number): Promise<BenefitCopyPlan>;
    set(userId: string, year: number, input: BenefitInput): Promise<Benefit>;
    fill(year: number, input: BenefitInput): Promise<{ created: number }>;
    copy(intoYear: number): Promise<{ created: number }>;
  };
  providers: {
    list(query: ProviderQuery): Promise<Page<Provider>>;
    get(id: string): Promise<Provider>;
    slots(id: string, date: CalendarDate): Promise<DaySlots>;
    create(input: ProviderInput, idempotencyKey: string): Promise<Provider>;
    update(id: string, changes: ProviderChanges): Promise<Provider>;
    cancelBookings(id: string): Promise<{ cancelled: number }>;
  };
  appointments: {
    own(query: AppointmentQuery): Promise<Page<Appointment>>;
    all(query: AppointmentQuery): Promise<Page<Appointment>>;
    get(id: string): Promise<Appointment>;
    book(input: BookingInput, idempotencyKey: string): Promise<Appointment>;
    cancel(id: string): Promise<Appointment>;
    recordOutcome(id: string, input: OutcomeInput): Promise<Appointment>;
  };
  leave: {
    own(query: LeaveQuery): Promise<Page<LeaveRequest>>;
    approvals(query: ApprovalQuery): Promise<Page<LeaveRequest>>;
    stranded(query: PageQuery): Promise<Page<LeaveDates>>;
    request(input: LeaveInput, idempotencyKey: string): Promise<LeaveRequest>;
    act(id: string, action: LeaveAction, input: DecisionInput): Promise<LeaveRequest>;
  };
}
