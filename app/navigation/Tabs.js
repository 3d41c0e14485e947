import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useUnreadCount } from '../hooks/alerts/useInbox';
import { DashboardScreen } from '../screens/DashboardScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { MapScreen } from '../screens/MapScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { GaugeIcon, InboxIcon, MapIcon, UserRoundIcon } from '../styles/icons';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const unread = useUnreadCount();
  return (
    <Tab.Navigator
      initialRouteName="Map"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={{ tabBarIcon: GaugeIcon }}
      />
      <Tab.Screen name="Map" component={MapScreen} options={{ tabBarIcon: MapIcon }} />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ tabBarIcon: InboxIcon, tabBarBadge: unread }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ tabBarIcon: UserRoundIcon }}
      />
    </Tab.Navigator>
  );
}
