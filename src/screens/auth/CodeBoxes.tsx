import { CODE_LENGTH, westernDigits } from '@docketwell/domain';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { AppText, Inline } from '../../components/basics';
import { Field, useField } from '../../components/forms';
import { CORNER } from '../../constants/theme';
import type { FieldBinding } from '../../hooks/useAppForm';
import { themedStyles } from '../../hooks/useTheme';

/** Six boxes drawn under one unseen input, so that paste and autofill work. A full code submits itself. */
export function CodeBoxes(binding: FieldBinding): ReactElement {
  const styles = useStyles();
  const { value, onChange, register, error } = useField<string>(binding);
  const [focused, setFocused] = useState(false);

  function type(text: string): void {
    const digits = westernDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(digits);
    if (digits.length === CODE_LENGTH && digits !== value) binding.onSubmit();
  }

  return (
    <Field label="Code" error={error}>
      <Inline>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              index < value.length && styles.filled,
              focused && index === value.length && styles.current,
            ]}
          >
            <AppText type="title">{value[index] ?? ' '}</AppText>
          </View>
        ))}
        <TextInput
          ref={register}
          aria-label="Code"
          aria-invalid={!!error}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={type}
          onSubmitEditing={binding.onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </Inline>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.field,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  filled: { borderColor: palette.primary },
  current: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  // iOS ignores touches on a view that is wholly transparent.
  input: { position: 'absolute', inset: 0, width: '100%', opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
