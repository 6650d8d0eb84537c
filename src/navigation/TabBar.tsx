import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, CountBadge, Icon, Touchable } from '../components/basics';
import { CORNER, LIFT } from '../constants/theme';
import { useHomeCounts } from '../hooks/data/accounts';
import { themedStyles, usePalette } from '../hooks/useTheme';

export const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Agenda', icon: 'calendar' },
  { name: 'Inbox', icon: 'notifications' },
  { name: 'Account', icon: 'person' },
] as const;

const INSET = 14;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const [styles, { primary, quiet }] = [useStyles(), usePalette()];
  const unread = useHomeCounts().data?.inbox.unread;

  return (
    <View style={[styles.dock, { bottom: insets.bottom + INSET }]}>
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ name, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const color = selected ? primary : quiet;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={23} color={color} />
              <AppText type="tag" color={color} maxFontSizeMultiplier={1.3}>
                {name}
              </AppText>
              {name === 'Inbox' && (
                <View style={styles.badge}>
                  <CountBadge count={unread} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: { position: 'absolute', left: INSET, right: INSET, alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    width: '100%',
    maxWidth: 480,
    height: 72,
    flexDirection: 'row',
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: LIFT.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, borderRadius: CORNER.round },
  badge: { position: 'absolute', top: 7, left: '50%', marginLeft: 3 },
}));
