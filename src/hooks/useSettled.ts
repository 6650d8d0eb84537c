import { useEffect, useState } from 'react';

const SPINNER_AFTER_MS = 400;
const TYPING_PAUSE_MS = 200;

/** The value, once it has stood still for a while. */
function useSettled<Value>(value: Value, afterMs: number, first = value): Value {
  const [settled, setSettled] = useState(first);
  useEffect(() => {
    if (value === settled) return;
    const timer = setTimeout(() => setSettled(value), afterMs);
    return () => clearTimeout(timer);
  }, [value, settled, afterMs]);
  return settled;
}

/** A quick answer should not flash a spinner. */
export function useSlow(busy: boolean): boolean {
  return useSettled(busy, busy ? SPINNER_AFTER_MS : 0, false) && busy;
}

export interface Search {
  typed: string;
  setTyped(text: string): void;
  /** What to ask the server for. */
  q: string | undefined;
}

export function useSearch(initial = ''): Search {
  const [typed, setTyped] = useState(initial);
  return { typed, setTyped, q: useSettled(typed.trim(), TYPING_PAUSE_MS) || undefined };
}
