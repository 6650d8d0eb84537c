import { z } from 'zod';
import type { Role } from '../accounts';
import type { Problem } from '../common';
import { IMPORT_KINDS, IMPORT_ROLES } from './imports';

export const EXPORT_KINDS = [...IMPORT_KINDS, 'bookings', 'leave', 'insurance'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const EXPORT_ROLES: Record<ExportKind, Role> = {
  ...IMPORT_ROLES,
  bookings: 'admin',
  leave: 'admin',
  insurance: 'admin',
};

export const EXPORT_TOO_LARGE: Problem = {
  status: 413,
  code: 'too_large',
  message: 'This list is too long for one workbook. Narrow it, or export it as CSV.',
};

export const formatQuery = z.object({ format: z.enum(['csv', 'xlsx'], 'Use csv or xlsx.').default('csv') });
export type SheetFormat = z.output<typeof formatQuery>['format'];

export const SHEET_MIME_TYPES: Record<SheetFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
