import type {
  Appointment,
  AuditEntry,
  Benefit,
  Case,
  CalendarDate,
  Document,
  KeyDate,
  LeaveRequest,
  MailPreferences,
  Message,
  Notice,
  Procedure,
  Provider,
  User,
} from '@docketwell/domain';
import type { DeviceFile } from '../../src/types/device';
import { where } from './lists';

// A row is its record without what is looked up or worked out on each read.
type Row<Record, Derived extends keyof Record = never> = Omit<Record, Derived | `${Person}Name`>;
type Person =
  'actor' | 'author' | 'createdBy' | 'lawyer' | 'manager' | 'sender' | 'subject' | 'target' | 'uploadedBy' | 'user';

export type UserRow = Row<User>;
export type CaseRow = Row<
  Case,
  'needsLawyer' | 'nextActionDate' | 'dueDate' | 'dueKind' | 'dueLabel' | 'unreadMessages'
> & { closedOn: CalendarDate | null };
export type ProcedureRow = Row<Procedure, 'documents'>;
export type MessageRow = Row<Message, 'document'>;
export type DocumentRow = Row<Document> & { file: DeviceFile };
export type BenefitRow = Row<Benefit>;
export type AppointmentRow = Row<
  Appointment,
  'providerName' | 'providerType' | 'providerCity' | 'currency' | 'report' | 'reportDocumentId'
>;
export type LeaveRow = Row<LeaveRequest, 'balance' | 'certificate' | 'certificateDocumentId'>;
export type NoticeRow = Row<Notice, 'caseNumber' | 'caseTitle'> & { userId: string; actorId: string };
export type AuditRow = Row<AuditEntry> & { caseId: string | null };

export interface Session {
  userId: string;
  ended: boolean;
}

export class Tables {
  users: UserRow[] = [];
  sessions: Session[] = [];
  codes: { email: string; code: string; spent: boolean }[] = [];
  cases: CaseRow[] = [];
  procedures: ProcedureRow[] = [];
  keyDates: KeyDate[] = [];
  messages: MessageRow[] = [];
  documents: DocumentRow[] = [];
  benefits: BenefitRow[] = [];
  providers: Provider[] = [];
  appointments: AppointmentRow[] = [];
  leave: LeaveRow[] = [];
  notices: NoticeRow[] = [];
  auditEntries: AuditRow[] = [];
  mailChoices = new Map<string, MailPreferences>();
  idsByKey = new Map<string, string>();
}

let lastId = 0;

/** Gives the row an id that the domain's schemas accept, and that sorts in the order of insertion. */
export function insert<Stored extends { id: string }>(table: Stored[], fields: NoInfer<Omit<Stored, 'id'>>): Stored {
  lastId += 1;
  const row = { ...fields, id: `00000000-0000-4000-8000-${String(lastId).padStart(12, '0')}` } as Stored;
  table.push(row);
  return row;
}

export function removeWhere<Stored>(table: Stored[], values: NoInfer<Partial<Stored>>): void {
  for (const row of where(table, values)) table.splice(table.indexOf(row), 1);
}
