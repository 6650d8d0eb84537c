import type { Document } from '@docketwell/domain';
import { DataTypes, type ModelStatic, type Sequelize } from 'sequelize';
import { idColumn, type Row } from './columns';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

export type DocumentRow = Row<
  Omit<Document, 'uploadedByName' | 'uploadedAt'> & { uploadedAt: Date; idempotencyKey: string | null },
  'deleted'
>;

export interface DocumentModels {
  Document: ModelStatic<DocumentRow>;
}

export function defineDocumentModels(sequelize: Sequelize): DocumentModels {
  return {
    Document: sequelize.define<DocumentRow>('documents', {
      id: idColumn,
      caseId: UUID,
      procedureId: UUID,
      ownerUserId: UUID,
      leaveRequestId: UUID,
      appointmentId: UUID,
      title: TEXT,
      fileName: TEXT,
      mimeType: TEXT,
      sizeBytes: INTEGER,
      sha256: TEXT,
      storageKey: TEXT,
      textState: TEXT,
      uploadedBy: UUID,
      uploadedAt: DATE,
      deleted: { type: BOOLEAN, defaultValue: false },
      idempotencyKey: TEXT,
    }),
  };
}
