import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTask } from '../../hooks/useTask';
import { isStrayTap } from '../../utils/taps';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** May return a promise: see `useTask`. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((busy: boolean) => ReactNode);
}

/** Everything that can be pressed is one of these. */
export function Touchable({
  onPress,
  style,
  children,
  disabled,
  role = 'button',
  ...rest
}: TouchableProps): ReactElement {
  const [run, busy] = useTask(onPress);

  // A browser presses only real buttons with the space bar.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    run();
  }

  return (
    <Pressable
      {...{ role, onKeyDown }}
      {...rest}
      disabled={disabled}
      onPress={(tap) => isStrayTap(tap) || run()}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.96 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
