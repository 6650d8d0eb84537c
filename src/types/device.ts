import type { CalendarDate, Reminder, SignedIn } from '@docketwell/domain';
import type { ComponentType, ReactNode } from 'react';

type Unsubscribe = () => void;

/** Everything that differs between a phone and a browser. What one of them cannot do is absent, not faked. */
export interface Device {
  tokens: TokenStore;
  /** Cached reads. Bounded: it drops the entries written longest ago. */
  cache: TextStore;
  /** The upload queue and message drafts. It never drops anything. */
  vault: TextStore;
  files: Files;
  /** Calls back now and at each change. An unknown state counts as online. */
  watchOnline(listener: (online: boolean) => void): Unsubscribe;
  PdfView: ComponentType<PdfViewProps>;
  DateInput: ComponentType<DateInputProps>;
  DropZone?: ComponentType<DropZoneProps>;
  tabs?: BrowserTabs;
  reminders?: Reminders;
  crashes?: CrashReporter;
  vibrate?(feel: 'success' | 'error' | 'selection'): void;
  hideSplash?(): void;
  /** Colours what the platform draws by itself, such as scroll bars. */
  showScheme?(scheme: 'light' | 'dark'): void;
}

export interface TokenStore {
  /** True where the refresh token lives in a cookie that scripts cannot read. */
  usesCookie: boolean;
  /** Null when nobody is signed in. A new browser tab knows only that somebody is, and gives `{}`. */
  load(): Promise<Partial<SignedIn> | null>;
  save(signedIn: SignedIn): Promise<void>;
  clear(): Promise<void>;
}

export interface TextStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  entries(): Promise<[key: string, value: string][]>;
}

export interface FileFacts {
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface DeviceFile extends FileFacts {
  /** For `Image` and `PdfView`. */
  readonly uri: string;
  appendTo(form: FormData, field: string): void;
  /** Opens the share sheet on a phone, and saves the file in a browser. */
  handOver(): Promise<void>;
  /** Copies the bytes to where they survive a restart. */
  keepAs(id: string): Promise<void>;
  /** Frees a picked or downloaded copy. A kept copy stays until it is discarded. */
  release(): void;
}

export type FileSource = 'files' | 'photos' | 'camera';

export type TemporaryKind = 'picked' | 'downloaded';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export interface Files {
  sources: readonly FileSource[];
  /** The image types that `Image` can draw here. */
  imageTypes: readonly string[];
  /** The word for `handOver` on this device. */
  handOverLabel: 'Share' | 'Download';
  /** Empty when the user cancels. Rejects with a ProblemError when permission is denied. */
  pick(source: FileSource, options: { mimeTypes: readonly string[]; multiple: boolean }): Promise<DeviceFile[]>;
  /** Null when the kept copy is gone. */
  openKept(id: string, facts: FileFacts): Promise<DeviceFile | null>;
  discardKept(id: string): Promise<void>;
  /** Rejects with a ProblemError that holds the status when the server refuses, and with any other error when no answer comes. */
  download(request: DownloadRequest): Promise<DeviceFile>;
  /** Deletes every copy of that kind, but no kept one. */
  clearTemporary?(kind: TemporaryKind): Promise<void>;
}

export interface PdfViewProps {
  file: DeviceFile;
  /** The page to open at, counted from 1. */
  page?: number;
  password?: string;
  /** The file is locked, and the password is missing or wrong. */
  onLocked(): void;
  onUnreadable(): void;
}

/** The inside of a date field. The caller draws the frame, the label and the error. */
export interface DateInputProps {
  /** '' when blank. */
  value: string;
  /** The value in words, or a prompt, where the device shows text and opens a picker on a tap. */
  text: string;
  label: string;
  /** Where a picker opens while the value is blank. */
  today: CalendarDate;
  min?: CalendarDate;
  disabled?: boolean;
  invalid?: boolean;
  color: string;
  palette: { scheme: 'light' | 'dark'; card: string; text: string; primary: string };
  /** A date, '' for blank, or 'invalid' for a half-typed or impossible one, which must never pass as blank. */
  onChange(value: string): void;
  onSubmit?(): void;
}

export interface DropZoneProps {
  disabled: boolean;
  onHover(hovering: boolean): void;
  onDrop(files: DeviceFile[]): void;
  children: ReactNode;
}

export interface BrowserTabs {
  /** Runs the work while no other tab runs work of the same name. */
  inTurn<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Another tab signed out (null), or signed in as this user. */
  onUserChange(listener: (userId: string | null) => void): Unsubscribe;
  /** Another tab wrote to the vault. */
  onVaultChange(listener: () => void): Unsubscribe;
  /** Makes the browser ask before this tab is closed or reloaded. */
  askBeforeClosing(): Unsubscribe;
}

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminders {
  permission(): Promise<ReminderPermission>;
  askPermission(): Promise<ReminderPermission>;
  /** Makes these, or the nearest 50 still ahead, the only scheduled reminders. Without permission it schedules none. */
  reconcile(wanted: readonly Reminder[]): Promise<void>;
  /** Also calls back, once, for the tap that started the app. */
  onOpen(listener: (link: string) => void): Unsubscribe;
}

export type FaultCode = 'render' | 'unexpected' | 'storage' | 'reminders' | 'upload';

export interface CrashReporter {
  setUser(userId: string | null): void;
  /** Sends the code and the stack's frames, never the error's message, which may quote private text. */
  report(code: FaultCode, error: unknown): void;
}
