import { createStore, type StoreApi } from 'zustand';
import type { Action } from '../types/ui';

export interface Toast {
  kind: 'success' | 'error' | 'working';
  message: string;
  action?: Action;
}

export interface Toasts {
  toast: Toast | null;
}

export function createToasts(): StoreApi<Toasts> {
  return createStore<Toasts>(() => ({ toast: null }));
}
