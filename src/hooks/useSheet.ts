import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../stores/context';
import type { ShowSheet } from '../stores/sheets';

export interface SheetControls {
  /** 1 for a sheet over a screen, 2 for a sheet over that one. */
  depth: number;
  dismiss(): void;
  /** Until the returned function is called, a dismissal goes ahead only if `allow` agrees. */
  guard(allow: () => Promise<boolean>): () => void;
}

export const SheetContext = createContext<SheetControls | null>(null);

export function useShowSheet(): ShowSheet {
  return useApp().sheets.getState().show;
}

export function useUnderSheet(): boolean {
  const depth = use(SheetContext)?.depth ?? 0;
  return useStore(useApp().sheets, ({ stack }) => stack.length > depth);
}
