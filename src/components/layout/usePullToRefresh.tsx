import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { BRAND } from '../../constants/theme';
import { useTask } from '../../hooks/useTask';
import { usePalette } from '../../hooks/useTheme';
import { useWorkspace } from '../../stores/context';

export function usePullToRefresh(topInset = 0): ReactElement<RefreshControlProps> {
  const { client } = useWorkspace().cache;
  const [refresh, refreshing] = useTask(() => client.refetchQueries({ type: 'active' }));
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      progressViewOffset={topInset}
      tintColor={usePalette().primary}
      colors={[BRAND.teal]}
    />
  );
}
