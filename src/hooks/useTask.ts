import { useRef, useState } from 'react';
import { reportFault } from '../services/faults';
import { useApp } from '../stores/context';
import { isPassing, problemOf } from '../utils/problems';

/** Runs what a press starts: never twice at once, and never failing unseen. */
export function useTask(task: () => unknown): [run: () => void, busy: boolean] {
  const { toasts, device } = useApp();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(): Promise<void> {
    if (running.current) return;
    try {
      const result = task();
      if (!(result instanceof Promise)) return;
      setBusy((running.current = true));
      await result;
    } catch (error) {
      const problem = problemOf(error);
      const action = isPassing(problem) ? { label: 'Retry', onPress: task } : undefined;
      reportFault(device, 'unexpected', error);
      toasts.setState({ toast: { kind: 'error', message: problem.message, action } });
    }
    setBusy((running.current = false));
  }

  return [() => void run(), busy];
}
