import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useAtDesk } from '../hooks/useTheme';
import { AccountScreen } from '../screens/shared/AccountScreen';
import { AgendaScreen } from '../screens/shared/AgendaScreen';
import { HomeScreen } from '../screens/shared/HomeScreen';
import { InboxScreen } from '../screens/shared/InboxScreen';
import type { TabRoutes } from '../types/routes';
import { InFront } from './InFront';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const atDesk = useAtDesk();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <InFront>{children}</InFront>}
      tabBar={(props) => !atDesk && <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Agenda" component={AgendaScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
