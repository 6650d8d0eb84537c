import { useState, type ComponentPropsWithRef, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type ViewProps } from 'react-native';
import { CONTROL_HEIGHT } from '../../constants/layout';
import { CORNER, GAP, TYPE } from '../../constants/theme';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import type { Action } from '../../types/ui';
import { AppText } from './AppText';
import { IconButton } from './Button';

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

/** It vanishes with the text and sends no blur, so its focus must not light the frame. */
export function ClearButton({ label, onPress }: Pick<Action, 'label' | 'onPress'>): ReactElement {
  return (
    <View onFocus={(event) => event.stopPropagation()}>
      <IconButton label={label} icon="close-circle" ground="none" onPress={onPress} />
    </View>
  );
}

type InputProps = ComponentPropsWithRef<typeof TextInput>;

export function BareInput({ style, ...rest }: InputProps): ReactElement {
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

/** Several lines, as tall as the text, between the least and the most that `style` allows. */
export function GrowingInput({ style, ...rest }: InputProps & Pick<ViewProps, 'style'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.sizer, style]}>
      {/* Unseen text gives the input its height, which a browser's does not take from its content. */}
      <AppText aria-hidden style={styles.mirror}>{`${rest.value} `}</AppText>
      <BareInput {...rest} multiline style={styles.overMirror} />
    </View>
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
  sizer: { flex: 1, overflow: 'hidden' },
  mirror: { opacity: 0, paddingVertical: 13, lineHeight: 22 },
  overMirror: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    lineHeight: 22,
    textAlignVertical: 'top',
  },
}));
