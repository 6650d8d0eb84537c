import { Sequelize } from 'sequelize';
import { SetupError } from '../settings';
import { defineAccountModels, type AccountModels } from './models/accounts';
import { defineDocumentModels, type DocumentModels } from './models/documents';
import { defineLegalModels, type LegalModels } from './models/legal';
import { defineMedicalModels, type MedicalModels } from './models/medical';
import { CONNECT_TIMEOUT_MS } from './pool';
import { queriesOf, type Queries } from './queries';
import { transactionsOf, type Transactions } from './transactions';

export interface Database extends AccountModels, LegalModels, MedicalModels, DocumentModels, Queries, Transactions {
  sequelize: Sequelize;
}

async function signIn(databaseUrl: string): Promise<Sequelize> {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: 10, acquire: CONNECT_TIMEOUT_MS },
    // Compiling a query costs more than any query here takes to run.
    dialectOptions: { connectionTimeoutMillis: CONNECT_TIMEOUT_MS, options: '-c jit=off' },
    define: { underscored: true, timestamps: false, freezeTableName: true },
  });
  await sequelize.authenticate();
  return sequelize;
}

export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const sequelize = await signIn(databaseUrl).catch((cause: Error) => {
    throw new SetupError(`Check DATABASE_URL: PostgreSQL cannot be reached there (${cause.message}).`, { cause });
  });

  return {
    sequelize,
    ...defineAccountModels(sequelize),
    ...defineLegalModels(sequelize),
    ...defineMedicalModels(sequelize),
    ...defineDocumentModels(sequelize),
    ...queriesOf(sequelize),
    ...transactionsOf(sequelize),
  };
}
