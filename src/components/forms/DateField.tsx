import { calendarDateField, type CalendarDate } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { usePalette } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useUser';
import { useApp } from '../../stores/context';
import type { DateInputProps } from '../../types/device';
import { longDate, weekdayDate } from '../../utils/dates';
import { ClearButton, InputFrame } from '../basics';
import { Field, useField, type FieldProps } from './Field';

/** A date input holds half-typed dates too. */
export function wholeDate(typed: string | undefined): CalendarDate | undefined {
  return calendarDateField.safeParse(typed).data;
}

type BoxProps = Omit<DateInputProps, 'text' | 'today' | 'color' | 'palette'> & { clearable?: boolean };

export function DateBox({ clearable, ...input }: BoxProps): ReactElement {
  const { DateInput } = useApp().device;
  const palette = usePalette();
  const today = useToday();
  const date = wholeDate(input.value);
  const clears = clearable && !!input.value && !input.disabled;

  return (
    <InputFrame invalid={input.invalid} endsInButton={clears}>
      <DateInput
        {...input}
        text={date ? weekdayDate(date, today) : 'Choose a date'}
        today={today}
        color={input.value ? palette.text : palette.quiet}
        palette={palette}
      />
      {clears && <ClearButton label="Clear the date" onPress={() => input.onChange('')} />}
    </InputFrame>
  );
}

export function DateField({ onChoose, ...props }: FieldProps & { onChoose?(date: CalendarDate): void }): ReactElement {
  const { label, optional, onSubmit } = props;
  const { value, onChange, register, error, disabled } = useField<string>(props);
  // A browser writes 03/01 or 01/03 as its language has it, so the hint spells the day out.
  const chosen = wholeDate(value);

  function change(typed: string): void {
    const date = wholeDate(typed);
    onChange(typed);
    if (date) onChoose?.(date);
  }
  return (
    <Field {...props} register={register} error={error} hint={chosen ? longDate(chosen) : props.hint}>
      <DateBox {...{ label, value, onSubmit, disabled }} onChange={change} invalid={!!error} clearable={optional} />
    </Field>
  );
}
