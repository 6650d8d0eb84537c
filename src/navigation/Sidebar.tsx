import { LEGAL_ROLES } from '@docketwell/domain';
import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, BrandMark, CountBadge, Icon, Inline, Touchable } from '../components/basics';
import { BrandSurface } from '../components/layout';
import { FILL } from '../constants/layout';
import { CORNER, GAP, ON_BRAND } from '../constants/theme';
import { useHomeCounts } from '../hooks/data/accounts';
import { useUploads } from '../hooks/data/uploads';
import { useAreas, type Area } from '../hooks/useAreas';
import { useHasRole, useUser } from '../hooks/useUser';
import { FORMS, SCREENS } from './screenTable';
import { TABS } from './TabBar';

interface Line {
  name: string;
  label?: string;
  icon: (typeof TABS)[number]['icon'] | Area['icon'] | 'search' | 'stats-chart' | 'cloud-upload';
  count?: number;
}

export function Sidebar({
  state: { routes },
  dispatch,
}: {
  state: NavigationState;
  dispatch(action: NavigationAction): void;
}): ReactElement {
  const [areas, insets, uploads] = [useAreas(), useSafeAreaInsets(), useUploads().length];
  const [home, agenda, inbox, account] = TABS;
  const tools = [
    useHasRole(...LEGAL_ROLES) && ({ name: 'Search', icon: 'search' } as const),
    useHasRole('legal_officer') && ({ name: 'Overview', icon: 'stats-chart' } as const),
    uploads > 0 && ({ name: 'Uploads', icon: 'cloud-upload', count: uploads } as const),
  ].filter((tool) => !!tool);

  const top = routes.at(-1);
  const shown = top?.name === 'Tabs' ? (getFocusedRouteNameFromRoute(top) ?? home.name) : (top?.name ?? '');
  const roles = SCREENS.find(({ name }) => name === shown)?.roles;
  const current = tools.some(({ name }) => name === shown)
    ? shown
    : (areas.find(({ role }) => roles?.includes(role))?.route ?? shown);

  function go(name: string): void {
    const [screen, params] = TABS.some((tab) => tab.name === name) ? ['Tabs', { screen: name }] : [name];
    // A form is replaced and not covered, so that leaving one with changes asks first.
    dispatch(FORMS.includes(shown) ? StackActions.replace(screen, params) : CommonActions.navigate(screen, params));
  }

  const line = ({ name, label = name, icon, count }: Line): ReactElement => (
    <Touchable
      key={name}
      aria-current={name === current}
      onPress={() => go(name)}
      style={[styles.line, name === current && styles.current]}
    >
      <Icon name={name === current ? icon : `${icon}-outline`} color={ON_BRAND.text} />
      <AppText type="label" numberOfLines={1} style={FILL}>
        {label}
      </AppText>
      <CountBadge count={count} />
    </Touchable>
  );

  return (
    <BrandSurface role="navigation" style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.lines}>
        <Inline style={styles.brand}>
          <BrandMark size={34} />
          <AppText type="title" maxFontSizeMultiplier={1}>
            Docketwell
          </AppText>
        </Inline>
        {[home, agenda, { ...inbox, count: useHomeCounts().data?.inbox.unread }].map(line)}
        <View style={styles.rule} />
        {areas.map((area) => line({ ...area, name: area.route }))}
        {tools.length > 0 && <View style={styles.rule} />}
        {tools.map(line)}
        <View style={FILL} />
        {line({ ...account, label: useUser().fullName })}
      </ScrollView>
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 232 },
  lines: { flexGrow: 1, padding: GAP.md, gap: 2 },
  brand: { padding: GAP.sm, marginBottom: GAP.md },
  line: {
    minHeight: 46,
    paddingHorizontal: GAP.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    borderRadius: CORNER.field,
  },
  current: { backgroundColor: ON_BRAND.field },
  rule: { height: 1, marginVertical: GAP.sm, marginHorizontal: GAP.md, backgroundColor: ON_BRAND.field },
});
