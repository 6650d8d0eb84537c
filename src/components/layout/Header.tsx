import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FILL, TOUCH_SIZE } from '../../constants/layout';
import { InFrontContext } from '../../hooks/data/reads';
import { useAtDesk, usePalette } from '../../hooks/useTheme';
import type { Action, Actions } from '../../types/ui';
import { AppText, Button, IconButton, Inline } from '../basics';
import { MenuButton } from '../sheets';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Stands beside the subtitle. */
  badge?: ReactNode;
  /** A `tab` has no way back. A `section` has none at a desk, where the sidebar leads to it. */
  place?: 'tab' | 'section';
  trailing?: ReactNode;
  /** The screen's main action: a button here at a desk, and a floating one on a phone. */
  action?: Action | false;
  menu?: Actions;
}

const LONG_TITLE = 20;

export function Header({ title, subtitle, badge, place, trailing, action, menu = [] }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const atDesk = useAtDesk();
  const { scheme } = usePalette();
  const underStatusBar = [use(InFrontContext), useSafeAreaInsets().top > 0].every(Boolean);
  const longTitleType = atDesk ? 'heading' : 'strong';
  const leadsBack = place === undefined || (place === 'section' && !atDesk);

  return (
    <Inline gap="md" style={styles.header}>
      {underStatusBar && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {leadsBack && <IconButton label="Back" icon="arrow-back" onPress={navigation.goBack} />}
      <View style={FILL}>
        <AppText role="heading" type={title.length > LONG_TITLE ? longTitleType : 'title'} numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <Inline wrap={!atDesk} style={styles.underTitle}>
            <AppText type="small" tone="quiet" numberOfLines={1} style={styles.subtitle}>
              {subtitle}
            </AppText>
            {badge}
          </Inline>
        )}
      </View>
      <Inline>
        {trailing}
        {atDesk && action && <Button {...action} compact />}
        <MenuButton title={title} actions={menu} ground="field" />
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_SIZE + 4 },
  underTitle: { rowGap: 2 },
  subtitle: { flexShrink: 1 },
});
