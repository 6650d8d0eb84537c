import type { CalendarDate, CaseInput, CaseStatus, KeyDate, Procedure } from '@docketwell/domain';
import { DataTypes, type ModelStatic, type Sequelize } from 'sequelize';
import { counterFrom, idColumn, type Row } from './columns';

const { BOOLEAN, DATE, DATEONLY, INTEGER, TEXT, UUID } = DataTypes;

export type CaseRow = Row<
  CaseInput & {
    id: string;
    number: string;
    status: CaseStatus;
    openedOn: CalendarDate;
    closedOn: CalendarDate | null;
    lawyerSeenAt: Date | null;
    /** The furthest among its procedures, past or not. A read hides it once it has lapsed. */
    nextActionDate: CalendarDate | null;
    dueDate: CalendarDate | null;
    dueKind: string | null;
    dueLabel: string | null;
    messageCount: number;
    lastMessageAt: Date | null;
    searchText: string;
    version: number;
    createdBy: string;
    createdAt: Date;
    updatedAt: Date;
    idempotencyKey: string | null;
  },
  'messageCount' | 'version'
>;

export type ProcedureRow = Row<
  Pick<Procedure, 'id' | 'caseId' | 'kind' | 'date' | 'description' | 'nextActionDate' | 'authorId' | 'version'> & {
    createdAt: Date;
    editedAt: Date | null;
    deletedAt: Date | null;
    idempotencyKey: string | null;
  },
  'version'
>;

export type KeyDateRow = Row<
  Omit<KeyDate, 'doneAt'> & {
    doneAt: Date | null;
    /** Off the agenda while its case is Closed. */
    shelved: boolean;
  },
  'shelved'
>;

export type MessageRow = Row<{
  id: string;
  caseId: string;
  position: number;
  senderId: string;
  body: string;
  documentId: string | null;
  sentAt: Date;
  idempotencyKey: string | null;
}>;

export interface LegalModels {
  Case: ModelStatic<CaseRow>;
  Procedure: ModelStatic<ProcedureRow>;
  KeyDate: ModelStatic<KeyDateRow>;
  Message: ModelStatic<MessageRow>;
}

export function defineLegalModels(sequelize: Sequelize): LegalModels {
  return {
    Case: sequelize.define<CaseRow>('cases', {
      id: idColumn,
      number: TEXT,
      title: TEXT,
      courtRef: TEXT,
      opposingParty: TEXT,
      type: TEXT,
      description: TEXT,
      status: TEXT,
      lawyerId: UUID,
      lawyerSeenAt: DATE,
      openedOn: DATEONLY,
      closedOn: DATEONLY,
      firstHearingDate: DATEONLY,
      nextActionDate: DATEONLY,
      dueDate: DATEONLY,
      dueKind: TEXT,
      dueLabel: TEXT,
      messageCount: counterFrom(0),
      lastMessageAt: DATE,
      searchText: TEXT,
      version: counterFrom(1),
      createdBy: UUID,
      createdAt: DATE,
      updatedAt: DATE,
      idempotencyKey: TEXT,
    }),
    Procedure: sequelize.define<ProcedureRow>('procedures', {
      id: idColumn,
      caseId: UUID,
      kind: TEXT,
      date: DATEONLY,
      description: TEXT,
      nextActionDate: DATEONLY,
      authorId: UUID,
      version: counterFrom(1),
      createdAt: DATE,
      editedAt: DATE,
      deletedAt: DATE,
      idempotencyKey: TEXT,
    }),
    KeyDate: sequelize.define<KeyDateRow>('key_dates', {
      id: idColumn,
      caseId: UUID,
      procedureId: UUID,
      source: TEXT,
      procedureKind: TEXT,
      date: DATEONLY,
      time: TEXT,
      label: TEXT,
      doneAt: DATE,
      shelved: { type: BOOLEAN, defaultValue: false },
    }),
    Message: sequelize.define<MessageRow>('messages', {
      id: idColumn,
      caseId: UUID,
      position: INTEGER,
      senderId: UUID,
      body: TEXT,
      documentId: UUID,
      sentAt: DATE,
      idempotencyKey: TEXT,
    }),
  };
}
