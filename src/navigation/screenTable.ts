import { LEGAL_ROLES, LINKS, type Role } from '@docketwell/domain';
import type { ComponentType } from 'react';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { AuditScreen } from '../screens/admin/AuditScreen';
import { BenefitsScreen } from '../screens/admin/BenefitsScreen';
import { OutcomeScreen } from '../screens/admin/OutcomeScreen';
import { OutcomesScreen } from '../screens/admin/OutcomesScreen';
import { ProviderBookingsScreen } from '../screens/admin/ProviderBookingsScreen';
import { ProviderFormScreen } from '../screens/admin/ProviderFormScreen';
import { ProvidersScreen } from '../screens/admin/ProvidersScreen';
import { SpreadsheetsScreen } from '../screens/admin/SpreadsheetsScreen';
import { StrandedScreen } from '../screens/admin/StrandedScreen';
import { UserFormScreen } from '../screens/admin/UserFormScreen';
import { UsersScreen } from '../screens/admin/UsersScreen';
import { HistoryScreen, InsuranceUseScreen, UpcomingScreen } from '../screens/employee/AppointmentLists';
import { AppointmentScreen } from '../screens/employee/AppointmentScreen';
import { BookScreen } from '../screens/employee/BookScreen';
import { LeaveFormScreen } from '../screens/employee/LeaveFormScreen';
import { DaysTakenScreen, LeaveScreen } from '../screens/employee/LeaveLists';
import { MedicalScreen } from '../screens/employee/MedicalScreen';
import { ReportsScreen } from '../screens/employee/ReportsScreen';
import { MyCasesScreen } from '../screens/lawyer/MyCasesScreen';
import { CaseFormScreen } from '../screens/legal/CaseFormScreen';
import { CasesScreen } from '../screens/legal/CasesScreen';
import { HandoverScreen } from '../screens/legal/HandoverScreen';
import { OverviewScreen } from '../screens/legal/OverviewScreen';
import { ApprovalsScreen } from '../screens/manager/ApprovalsScreen';
import { CaseHistoryScreen } from '../screens/shared/CaseHistoryScreen';
import { CaseScreen } from '../screens/shared/CaseScreen';
import { DocumentScreen } from '../screens/shared/DocumentScreen';
import { ImportScreen } from '../screens/shared/ImportScreen';
import { NotFoundScreen } from '../screens/shared/NotFoundScreen';
import { ProcedureFormScreen } from '../screens/shared/ProcedureFormScreen';
import { SearchScreen } from '../screens/shared/SearchScreen';
import { UploadsScreen } from '../screens/shared/UploadsScreen';
import type { Routes, ScreenProps } from '../types/routes';
import { Tabs } from './Tabs';

type ScreenName = keyof Routes;

type Entry<Name extends ScreenName> = [path: string, title: string, component: ComponentType<ScreenProps<Name>>];

interface Group {
  /** Everybody's unless set. */
  roles?: readonly Role[];
  screens: { [Name in ScreenName]?: Entry<Name> };
}

const GROUPS: Group[] = [
  {
    screens: {
      Tabs: ['', 'Home', Tabs],
      Uploads: ['/uploads', 'Uploads', UploadsScreen],
      Document: ['/documents/:id', 'Document', DocumentScreen],
      Import: ['/import/:kind', 'Import', ImportScreen],
      NotFound: ['*', 'Not found', NotFoundScreen],
    },
  },
  {
    roles: LEGAL_ROLES,
    screens: {
      Case: ['/cases/:id', 'Case', CaseScreen],
      CaseHistory: ['/cases/:id/history', 'Case history', CaseHistoryScreen],
      ProcedureForm: ['/cases/:caseId/procedure/:id?', 'Procedure', ProcedureFormScreen],
      Search: ['/search', 'Search', SearchScreen],
    },
  },
  {
    roles: ['legal_officer'],
    screens: {
      Cases: ['/cases', 'Cases', CasesScreen],
      CaseForm: ['/case-form/:id?', 'Case form', CaseFormScreen],
      Overview: ['/overview', 'Overview', OverviewScreen],
      Handover: ['/handover', 'Hand over cases', HandoverScreen],
    },
  },
  { roles: ['lawyer'], screens: { MyCases: [LINKS.myCases, 'My cases', MyCasesScreen] } },
  {
    roles: ['employee'],
    screens: {
      Medical: ['/medical', 'Medical', MedicalScreen],
      Book: ['/medical/book', 'Book appointment', BookScreen],
      Upcoming: ['/medical/appointments', 'Upcoming', UpcomingScreen],
      Appointment: [LINKS.appointment(':id'), 'Appointment', AppointmentScreen],
      History: [LINKS.history, 'History', HistoryScreen],
      Reports: ['/medical/reports', 'Reports', ReportsScreen],
      InsuranceUse: ['/medical/insurance', 'Insurance used', InsuranceUseScreen],
      Leave: [LINKS.leave, 'Leave requests', LeaveScreen],
      DaysTaken: ['/medical/sick-days', 'Sick days taken', DaysTakenScreen],
      LeaveForm: ['/medical/leave/new', 'Request leave', LeaveFormScreen],
    },
  },
  { roles: ['manager'], screens: { Approvals: [LINKS.approvals, 'Approvals', ApprovalsScreen] } },
  {
    roles: ['admin'],
    screens: {
      Admin: ['/admin', 'Admin', AdminScreen],
      Users: ['/admin/users', 'Users', UsersScreen],
      UserForm: ['/admin/user/:id?', 'User', UserFormScreen],
      Benefits: ['/admin/benefits', 'Benefits', BenefitsScreen],
      Providers: ['/admin/providers', 'Providers', ProvidersScreen],
      ProviderForm: ['/admin/provider/:id?', 'Provider', ProviderFormScreen],
      ProviderBookings: ['/admin/provider/:id/bookings', 'Bookings', ProviderBookingsScreen],
      Outcomes: ['/admin/outcomes', 'Outcomes', OutcomesScreen],
      Outcome: ['/admin/outcomes/:id', 'Outcome', OutcomeScreen],
      Stranded: ['/admin/stranded', 'Stranded requests', StrandedScreen],
      Audit: ['/admin/audit', 'Audit log', AuditScreen],
      Spreadsheets: ['/admin/spreadsheets', 'Spreadsheets', SpreadsheetsScreen],
    },
  },
];

export interface TableRow extends Pick<Group, 'roles'> {
  name: ScreenName;
  path: string;
  /** For the browser's tab and history, so it never names a record. */
  title: string;
  component: ComponentType;
}

export const SCREENS: TableRow[] = GROUPS.flatMap(({ roles, screens }) =>
  Object.entries(screens).map(
    ([name, [path, title, component]]) => ({ name, path, title, component, roles }) as TableRow,
  ),
);

export const FORMS: readonly string[] = [
  'CaseForm',
  'ProcedureForm',
  'Handover',
  'Book',
  'LeaveForm',
  'UserForm',
  'ProviderForm',
  'Outcome',
] satisfies ScreenName[];
