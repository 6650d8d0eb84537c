import { z } from 'zod';
import type { Role } from '../accounts';
import { IMPORT_KINDS, IMPORT_ROLES } from './imports';

export const EXPORT_KINDS = [...IMPORT_KINDS, 'leave', 'insurance'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const EXPORT_ROLES: Record<ExportKind, Role> = { ...IMPORT_ROLES, leave: 'admin', insurance: 'admin' };

export const formatQuery = z.object({ format: z.enum(['csv', 'xlsx'], 'Use csv or xlsx.').default('csv') });
export type SheetFormat = z.output<typeof formatQuery>['format'];

export const SHEET_MIME_TYPES: Record<SheetFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
