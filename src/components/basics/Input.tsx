import { useState, type ComponentPropsWithRef, type ReactElement, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { CONTROL_HEIGHT } from '../../constants/layout';
import { CORNER, GAP, TYPE } from '../../constants/theme';
import { themedStyles, usePalette } from '../../hooks/useTheme';

interface FrameProps {
  children: ReactNode;
  invalid?: boolean;
  /** Lets an icon button at the end reach the frame's edge. */
  endsInButton?: boolean;
}

/** The box around any input, which shows its focus and its fault. */
export function InputFrame({ children, invalid, endsInButton }: FrameProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.frame, focused && styles.focused, invalid && styles.invalid, endsInButton && styles.endsInButton]}
    >
      {children}
    </View>
  );
}

export function BareInput({ style, ...rest }: ComponentPropsWithRef<typeof TextInput>): ReactElement {
  const { quiet, scheme } = usePalette();
  // A browser must not offer one person's entries to the next.
  return (
    <TextInput
      autoComplete="off"
      placeholderTextColor={quiet}
      keyboardAppearance={scheme}
      {...rest}
      style={[useStyles().input, style]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    borderRadius: CORNER.field,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.field,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  endsInButton: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 13,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
