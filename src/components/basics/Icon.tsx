import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { usePalette } from '../../hooks/useTheme';
import type { IconName } from '../../types/ui';

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 20, color }: { name: IconName; size?: number; color?: string }): ReactElement {
  const { quiet } = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? quiet} />;
}
