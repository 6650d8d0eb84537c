import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { FILL } from '../constants/layout';
import { InFrontContext } from '../hooks/data/reads';

const IN_BROWSER = Platform.OS === 'web';

/**
 * A phone detaches a covered screen by itself. In a browser this takes it out of sight and out of the keyboard's reach,
 * and unlike `display: none` keeps its layout and its scroll position.
 */
const COVERED = IN_BROWSER ? { ...FILL, contentVisibility: 'hidden' } : FILL;

export function InFront({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  // A returning screen is shown first, and read again afterwards.
  const reading = useDeferredValue(focused);

  // The keyboard carries on from the control that led away.
  const lastUsed = useRef<HTMLElement>(null);
  useEffect(() => {
    if (IN_BROWSER && focused) lastUsed.current?.focus({ preventScroll: true });
  }, [focused]);

  return (
    <View
      style={focused ? FILL : COVERED}
      onFocus={({ target }) => (lastUsed.current = target as unknown as HTMLElement)}
    >
      <InFrontContext value={reading}>{children}</InFrontContext>
    </View>
  );
}
