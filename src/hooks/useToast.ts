import { useApp } from '../stores/context';
import type { Action } from '../types/ui';

/** Announces a success. Failures are shown by the control or form that met them. */
export function useToast(): (message: string, action?: Action) => void {
  const { toasts } = useApp();
  return (message, action) => toasts.setState({ toast: { kind: 'success', message, action } });
}
