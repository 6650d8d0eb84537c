import { formatMoney, readAmount } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { BareInput, GrowingInput, InputFrame } from '../basics';
import { Field, useField, type FieldProps } from './Field';

type InputProps = Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'inputMode' | 'autoComplete' | 'autoCapitalize' | 'autoFocus'
>;

export function TextField(props: FieldProps & InputProps): ReactElement {
  const { label, placeholder, multiline, inputMode, autoComplete = 'off', autoCapitalize, autoFocus, onSubmit } = props;
  const { value, onChange, register, error, disabled } = useField<string>(props);
  const Input = multiline ? GrowingInput : BareInput;
  return (
    <Field {...props} error={error}>
      <InputFrame invalid={!!error}>
        <Input
          {...{ placeholder, inputMode, autoComplete, autoCapitalize, autoFocus }}
          ref={register}
          aria-label={label}
          aria-invalid={!!error}
          aria-disabled={disabled}
          readOnly={disabled}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={multiline ? undefined : onSubmit}
          style={[multiline && styles.multiline, disabled && styles.disabled]}
        />
      </InputFrame>
    </Field>
  );
}

/** Says what it has understood, before anything is saved. */
export function MoneyField({ currency, ...props }: FieldProps & { currency: string | null }): ReactElement {
  const { amount } = readAmount(useField<string>(props).value, currency);
  return (
    <TextField {...props} inputMode="decimal" hint={amount ? `Read as ${formatMoney(amount, currency)}` : props.hint} />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 110, maxHeight: 246 },
  disabled: { opacity: 0.6 },
});
