import { use, useImperativeHandle, useRef, type ReactElement, type ReactNode } from 'react';
import { useController, type RefCallBack } from 'react-hook-form';
import type { View } from 'react-native';
import type { FieldBinding } from '../../hooks/useAppForm';
import { useOnline } from '../../hooks/useOnline';
import { AppText, Stack } from '../basics';
import { RevealContext } from '../layout';

export interface FieldProps extends FieldBinding {
  label: string;
  hint?: string;
  optional?: boolean;
  worksOffline?: boolean;
}

interface FieldState<Value> {
  value: Value;
  onChange(value: Value): void;
  /** Lets the form move the focus to a field at fault. */
  register: RefCallBack;
  error?: string;
  disabled: boolean;
}

export function useField<Value>({ control, name, worksOffline }: Omit<FieldProps, 'label'>): FieldState<Value> {
  const { field, fieldState } = useController({ control, name });
  const { onChange, ref: register } = field;
  return {
    value: field.value as Value,
    onChange,
    register,
    error: fieldState.error?.message,
    disabled: !useOnline() && !worksOffline,
  };
}

interface Props extends Pick<FieldProps, 'label' | 'hint' | 'optional'> {
  error?: string;
  /** For an input that takes no focus: a refused save scrolls to it instead. */
  register?: RefCallBack;
  children: ReactNode;
}

/** The label above an input, and its error or hint below. */
export function Field({ label, hint, optional, error, register, children }: Props): ReactElement {
  const reveal = use(RevealContext);
  const box = useRef<View>(null);
  useImperativeHandle(register, () => ({ focus: () => box.current && reveal?.(box.current) }), [reveal]);

  return (
    <Stack ref={box} gap="sm">
      <AppText type="label">
        {label}
        {optional && (
          <AppText type="caption" tone="quiet" style={{ fontWeight: 'normal' }}>
            {'  Optional'}
          </AppText>
        )}
      </AppText>
      {children}
      {!!error && (
        <AppText role="alert" aria-live="polite" type="small" tone="danger">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText type="caption" tone="quiet">
          {hint}
        </AppText>
      )}
    </Stack>
  );
}
