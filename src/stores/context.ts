import { createContext, use, type Context } from 'react';
import type { StoreApi } from 'zustand';
import type { Api, RecordsApi } from '../types/api';
import type { Device } from '../types/device';
import { createPreferences, type Preferences } from './preferences';
import { createSession, type Session } from './session';
import { createSheets, type Sheets } from './sheets';
import { createToasts, type Toasts } from './toasts';
import type { Workspace } from './workspace';

/** What an entry point hands to the app. */
export interface AppServices {
  api: Api;
  records: RecordsApi;
  device: Device;
}

export interface AppScope extends AppServices {
  session: StoreApi<Session>;
  preferences: StoreApi<Preferences>;
  toasts: StoreApi<Toasts>;
  sheets: StoreApi<Sheets>;
}

export function createAppScope({ api, records, device }: AppServices): AppScope {
  const [session, toasts] = [createSession(api, device), createToasts()];
  // A toast may name a record, and its action would run as whoever is signed in.
  session.subscribe((now, before) => now.workspace !== before.workspace && toasts.setState({ toast: null }));

  return {
    api,
    records,
    device,
    session,
    preferences: createPreferences(device.vault),
    toasts,
    sheets: createSheets(),
  };
}

export const AppContext = createContext<AppScope | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('A provider is missing above this component.');
  return value;
}

export function useApp(): AppScope {
  return useProvided(AppContext);
}

/** For what shows only while somebody is signed in. */
export function useWorkspace(): Workspace {
  return useProvided(WorkspaceContext);
}
