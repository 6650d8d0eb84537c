import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface OpenSheet {
  id: number;
  content: ReactNode;
  /** A form comes back, with its input, after a sign-in that the server has ended. */
  isForm: boolean;
  closing: boolean;
  close(): void;
  /** Call it once the sheet has left the screen. */
  finish(): void;
}

/** Resolves with what the content passed to `close`, or with undefined when the user dismisses the sheet. */
export type ShowSheet = <Result = void>(
  render: (close: (result: Result) => void) => ReactNode,
  isForm?: boolean,
) => Promise<Result | undefined>;

export interface Sheets {
  /** Lowest first. */
  stack: OpenSheet[];
  show: ShowSheet;
}

export function createSheets(): StoreApi<Sheets> {
  let lastId = 0;

  return createStore<Sheets>((set, get) => ({
    stack: [],
    show: <Result>(render: (close: (result: Result) => void) => ReactNode, isForm = false) =>
      new Promise<Result | undefined>((resolve) => {
        const id = ++lastId;
        let outcome: Result | undefined;

        function close(result?: Result): void {
          outcome ??= result;
          if (!get().stack.some((sheet) => sheet.id === id)) return;
          // The sheets above it are about this one, and go with it.
          set({ stack: get().stack.map((sheet) => (sheet.id >= id ? { ...sheet, closing: true } : sheet)) });
        }
        function finish(): void {
          set({ stack: get().stack.filter((sheet) => sheet.id !== id) });
          resolve(outcome);
        }
        set({
          stack: [...get().stack, { id, content: render(close), isForm, closing: false, close: () => close(), finish }],
        });
      }),
  }));
}
