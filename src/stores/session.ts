import type { Problem } from '@docketwell/domain';
import { createStore, type StoreApi } from 'zustand';
import { inBackground, reportFault } from '../services/faults';
import { emptyStore } from '../services/textStores';
import type { Api, SessionUser } from '../types/api';
import type { Device } from '../types/device';
import { problemOf } from '../utils/problems';
import { openWorkspace, type Workspace } from './workspace';

/** What a person was doing when the server ended their sign-in. It lives in memory, and only they get it back. */
interface Interrupted {
  user: SessionUser;
  input: Map<string, unknown>;
}

export interface Session {
  started: boolean;
  /** Why the start could not tell who is signed in. */
  startProblem: Problem | null;
  /** Null while nobody is signed in. */
  workspace: Workspace | null;
  interrupted: Interrupted | null;
  /** False once somebody has left, so that the next person does not land on their screen. */
  followsLink: boolean;
  start(): Promise<void>;
  /** Follows what the server says: this user, or nobody. */
  follow(user: SessionUser | null): void;
  signOut(): Promise<void>;
}

export function createSession(api: Api, device: Device): StoreApi<Session> {
  function clearDevice(workspace: Workspace | null): Promise<unknown> {
    workspace?.uploads.getState().close();
    workspace?.cache.close();
    device.crashes?.setUser(null);
    return Promise.all([
      emptyStore(device.cache),
      device.files.clearTemporary?.('downloaded'),
      device.reminders?.reconcile([]),
    ]);
  }

  return createStore<Session>((set, get) => ({
    started: false,
    startProblem: null,
    workspace: null,
    interrupted: null,
    followsLink: true,

    async start() {
      try {
        get().follow(await api.auth.restore());
        set({ started: true, startProblem: null });
      } catch (error) {
        reportFault(device, 'storage', error);
        set({ started: true, startProblem: problemOf(error) });
      }
    },

    follow(user) {
      const { workspace } = get();
      const current = workspace?.user.getState();
      if (user && user.id === current?.id) return workspace?.user.setState(user, true);

      if (current) set({ workspace: null, followsLink: false, interrupted: { user: current, input: new Map() } });
      if (current || !user) inBackground(device, 'storage', clearDevice(workspace));
      if (!user) return;

      const { interrupted } = get();
      const takesOver = !!interrupted && interrupted.user.id !== user.id;
      // The other person's forms are not coming back, so neither are the files picked for them.
      const clearing = takesOver && device.files.clearTemporary?.('picked');
      if (clearing) inBackground(device, 'storage', clearing);

      device.crashes?.setUser(user.id);
      set({ workspace: openWorkspace(user, api, device), interrupted: takesOver ? null : interrupted });
    },

    async signOut() {
      const { workspace } = get();
      set({ workspace: null, followsLink: false, interrupted: null });
      workspace?.drafts.setState({ byCase: {} });
      workspace?.drafts.persist.clearStorage();
      await Promise.all([
        api.auth.signOut(),
        clearDevice(workspace),
        workspace?.uploads.getState().discardAll(),
        device.files.clearTemporary?.('picked'),
      ]);
    },
  }));
}
