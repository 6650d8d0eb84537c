import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { FILL } from '../constants/layout';
import { InFrontContext } from '../hooks/data/reads';

/**
 * A phone detaches a covered screen by itself. In a browser this takes it out of sight and out of the keyboard's reach,
 * and unlike `display: none` keeps its layout and its scroll position.
 */
const COVERED = Platform.OS === 'web' ? { ...FILL, contentVisibility: 'hidden' } : FILL;

export function InFront({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  // A returning screen is shown first, and read again afterwards.
  const reading = useDeferredValue(focused);
  return (
    <View style={focused ? FILL : COVERED}>
      <InFrontContext value={reading}>{children}</InFrontContext>
    </View>
  );
}
