import type { ReactElement, ReactNode } from 'react';
import { FILL } from '../../constants/layout';
import { useKeptState } from '../../hooks/useKeptInput';
import { useShowSheet } from '../../hooks/useSheet';
import type { Option } from '../../types/ui';
import { AppText, Icon, InputFrame, Touchable } from '../basics';
import type { Picking } from '../sheets';
import { Field, useField, type FieldProps } from './Field';

interface Props extends FieldProps {
  placeholder: string;
  /** The words for the value that the form started with. */
  initialLabel?: string | null;
  onChoose?(): void;
  /** The sheet to choose in. */
  children(picking: Picking<string>): ReactNode;
}

export function SelectField({ placeholder, initialLabel, onChoose, children, ...props }: Props): ReactElement {
  const { value, onChange, register, error, disabled } = useField<string>(props);
  const [picked, setPicked] = useKeptState<Option<string> | null>(`picked:${props.name}`, null);
  const showSheet = useShowSheet();
  const shown = value && (picked?.value === value ? picked.label : initialLabel);

  async function choose(): Promise<void> {
    const option = await showSheet<Option<string>>((onPick) => children({ title: props.label, value, onPick }));
    if (!option || option.value === value) return;
    setPicked(option);
    onChange(option.value);
    onChoose?.();
  }

  return (
    <Field {...props} register={register} error={error}>
      <Touchable aria-label={`${props.label}: ${shown || placeholder}`} disabled={disabled} onPress={choose}>
        <InputFrame invalid={!!error}>
          <AppText tone={shown ? 'text' : 'quiet'} numberOfLines={1} style={FILL}>
            {shown || placeholder}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </InputFrame>
      </Touchable>
    </Field>
  );
}
