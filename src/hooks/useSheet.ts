import { createContext, use, type ReactNode } from 'react';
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

/** For a sheet that holds a form and does its own saving. */
export function useShowForm(): (render: (close: () => void) => ReactNode) => void {
  const show = useShowSheet();
  return (render) => void show(render, true);
}

export function useUnderSheet(): boolean {
  const depth = use(SheetContext)?.depth ?? 0;
  return useStore(useApp().sheets, ({ stack }) => stack.length > depth);
}
