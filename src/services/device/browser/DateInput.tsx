import { useLayoutEffect, useRef, type CSSProperties, type ReactElement, type SyntheticEvent } from 'react';
import type { DateInputProps } from '../../../types/device';

export function DateInput(props: DateInputProps): ReactElement {
  const { value, label, min, disabled, invalid, color, palette, onChange, onSubmit } = props;
  const inputRef = useRef<HTMLInputElement>(null);

  // The input is uncontrolled, since writing its value wipes a half-typed date.
  useLayoutEffect(() => {
    const input = inputRef.current;
    if (input && value !== 'invalid' && value !== readDate(input)) input.value = value;
  }, [value]);

  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    const typed = readDate(currentTarget);
    if (typed !== value) onChange(typed);
  }

  return (
    <input
      ref={inputRef}
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      min={min}
      // Without a maximum the year takes six digits.
      max="2199-12-31"
      disabled={disabled}
      onChange={report}
      // Going from blank to half-typed fires no change event.
      onKeyUp={report}
      onBlur={report}
      onKeyDown={({ key }) => key === 'Enter' && onSubmit?.()}
      style={{ ...inputStyle, color, colorScheme: palette.scheme }}
    />
  );
}

function readDate(input: HTMLInputElement): string {
  return input.validity.badInput ? 'invalid' : input.value;
}

const inputStyle: CSSProperties = {
  flex: '1 1 auto',
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'transparent',
  font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
