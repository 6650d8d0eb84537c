import type { ReactElement } from 'react';
import type { Option } from '../../types/ui';
import { toggled } from '../../utils/values';
import { Chip, Choices, Inline } from '../basics';
import { Field, useField, type FieldProps } from './Field';

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
}

export function ChoiceField<Value>(props: Props<Value>): ReactElement {
  const { value, onChange, register, error, disabled } = useField<Value>(props);
  return (
    <Field {...props} register={register} error={error}>
      <Choices label={props.label} options={props.options} value={value} onChange={onChange} disabled={disabled} />
    </Field>
  );
}

/** Several choices at once. `complete` adds those that others bring with them. */
export function ManyField<Value>({
  complete = (values) => values,
  ...props
}: Props<Value> & { complete?(values: Value[]): Value[] }): ReactElement {
  const { value: chosen, onChange, register, error, disabled } = useField<Value[]>(props);
  return (
    <Field {...props} register={register} error={error}>
      <Inline role="group" aria-label={props.label} wrap>
        {props.options.map(({ value, label }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            selected={chosen.includes(value)}
            disabled={disabled}
            onPress={() => onChange(complete(toggled(chosen, value)))}
          />
        ))}
      </Inline>
    </Field>
  );
}
