import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { InFrontContext } from '../hooks/data/reads';

export function InFront({ children }: { children: ReactNode }): ReactElement {
  return <InFrontContext value={useIsFocused()}>{children}</InFrontContext>;
}
