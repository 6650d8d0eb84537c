import type { CaseFilter, CaseSection, ImportKind } from '@docketwell/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Agenda: undefined;
  Inbox: undefined;
  Account: undefined;
};

/** The case that stands open beside a list, at a desk. */
export type OpenCaseParams = { open?: string; section?: CaseSection };

/** Search words stay out of links, since a browser's history outlives the sign-in. */
export type CaseListParams = Omit<CaseFilter, 'q' | 'mine'>;

export type UserView = 'active' | 'deactivated' | 'without-manager';

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Uploads: undefined;
  Document: { id: string; page?: number };
  NotFound: undefined;
  Import: { kind: ImportKind };

  Case: { id: string; section?: CaseSection; focus?: string };
  CaseHistory: { id: string };
  ProcedureForm: { caseId: string; id?: string; outcomeOf?: string };
  Search: { q?: string } | undefined;
  MyCases: OpenCaseParams | undefined;
  Cases: (CaseListParams & OpenCaseParams) | undefined;
  CaseForm: { id?: string } | undefined;
  Overview: undefined;
  Handover: undefined;

  Medical: undefined;
  Book: undefined;
  Upcoming: undefined;
  Appointment: { id: string };
  History: undefined;
  Reports: undefined;
  InsuranceUse: undefined;
  Leave: undefined;
  DaysTaken: undefined;
  LeaveForm: undefined;
  Approvals: undefined;

  Admin: undefined;
  Users: { show?: UserView } | undefined;
  UserForm: { id?: string } | undefined;
  Benefits: { show?: 'missing' } | undefined;
  Providers: undefined;
  ProviderForm: { id?: string } | undefined;
  ProviderBookings: { id: string };
  Outcomes: undefined;
  Outcome: { id: string };
  Stranded: undefined;
  Audit: undefined;
  Spreadsheets: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
