import type { CalendarDate, MailKind, Role } from '@docketwell/domain';
import { DataTypes, type ModelStatic, type Sequelize } from 'sequelize';
import { counterFrom, idColumn, type Row } from './columns';

const { ARRAY, BOOLEAN, DATE, DATEONLY, TEXT, UUID } = DataTypes;

export type UserRow = Row<
  {
    id: string;
    email: string;
    fullName: string;
    roles: Role[];
    managerId: string | null;
    active: boolean;
    mutedMail: MailKind[];
    searchText: string;
    createdAt: Date;
    idempotencyKey: string | null;
  },
  'mutedMail'
>;

/** A user's current code, with the counts that lock and pause their sign-in. */
export type SignInGateRow = Row<
  {
    userId: string;
    codeHash: string | null;
    codeSentAt: Date | null;
    wrongGuesses: number;
    lockedUntil: Date | null;
    unusedCodes: number;
    unusedCodesOn: CalendarDate | null;
  },
  'wrongGuesses' | 'unusedCodes'
>;

export type SessionRow = Row<
  { id: string; userId: string; client: 'phone' | 'browser'; generation: number; expiresAt: Date },
  'generation'
>;

export interface AccountModels {
  User: ModelStatic<UserRow>;
  SignInGate: ModelStatic<SignInGateRow>;
  Session: ModelStatic<SessionRow>;
}

export function defineAccountModels(sequelize: Sequelize): AccountModels {
  return {
    User: sequelize.define<UserRow>('users', {
      id: idColumn,
      email: TEXT,
      fullName: TEXT,
      roles: ARRAY(TEXT),
      managerId: UUID,
      active: BOOLEAN,
      mutedMail: { type: ARRAY(TEXT), defaultValue: [] },
      searchText: TEXT,
      createdAt: DATE,
      idempotencyKey: TEXT,
    }),
    SignInGate: sequelize.define<SignInGateRow>('sign_in_gates', {
      userId: { type: UUID, primaryKey: true },
      codeHash: TEXT,
      codeSentAt: DATE,
      wrongGuesses: counterFrom(0),
      lockedUntil: DATE,
      unusedCodes: counterFrom(0),
      unusedCodesOn: DATEONLY,
    }),
    Session: sequelize.define<SessionRow>('sessions', {
      id: idColumn,
      userId: UUID,
      client: TEXT,
      generation: counterFrom(1),
      expiresAt: DATE,
    }),
  };
}
