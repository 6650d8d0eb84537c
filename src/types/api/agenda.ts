import type {
  AgendaDay,
  AgendaDaysQuery,
  AgendaItem,
  AgendaQuery,
  MailPreferences,
  Notice,
  Page,
  PageQuery,
  Reminder,
} from '@docketwell/domain';

export interface AgendaApi {
  agenda: {
    list(query: AgendaQuery): Promise<Page<AgendaItem>>;
    days(query: AgendaDaysQuery): Promise<Page<AgendaDay>>;
    reminders(): Promise<Page<Reminder>>;
  };
  notices: {
    list(query: PageQuery): Promise<Page<Notice>>;
    mailPreferences(): Promise<MailPreferences>;
    markRead(id: string): Promise<void>;
    markAllRead(): Promise<void>;
    changeMailPreferences(changes: Partial<MailPreferences>): Promise<MailPreferences>;
  };
}
