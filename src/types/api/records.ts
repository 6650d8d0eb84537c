import type {
  AppointmentQuery,
  CaseFilter,
  CaseOverview,
  ExportKind,
  ImportKind,
  ImportOptions,
  ImportResult,
  Page,
  ProviderQuery,
  SearchHit,
  SearchQuery,
  SheetFormat,
  UserQuery,
} from '@docketwell/domain';
import type { DeviceFile } from '../device';
import type { Transfer } from './documents';

export type ExportFilter = AppointmentQuery | CaseFilter | UserQuery | ProviderQuery | { year: number };

/** What only the real server does: search, the overview, and the files that it reads or writes. */
export interface RecordsApi {
  search(query: SearchQuery): Promise<Page<SearchHit>>;
  overview(): Promise<CaseOverview>;
  importFile(kind: ImportKind, file: DeviceFile, options: ImportOptions, transfer: Transfer): Promise<ImportResult>;
  template(kind: ImportKind, format: SheetFormat): Promise<DeviceFile>;
  exportFile(kind: ExportKind, format: SheetFormat, filter: ExportFilter): Promise<DeviceFile>;
  caseFile(legalCase: { id: string; number: string }): Promise<DeviceFile>;
  calendarFile(item: { kind: 'key_date' | 'appointment'; id: string }): Promise<DeviceFile>;
}
