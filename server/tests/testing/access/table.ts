import { ACCOUNT_ROWS } from './accountRows';
import { DOCUMENT_ROWS } from './documentRows';
import { LEGAL_ROWS } from './legalRows';
import { MEDICAL_ROWS } from './medicalRows';

export const ACCESS_TABLE = [...ACCOUNT_ROWS, ...LEGAL_ROWS, ...DOCUMENT_ROWS, ...MEDICAL_ROWS];
