import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Menu from 'lucide-react-native/icons/menu';
import Package from 'lucide-react-native/icons/package';
import type { ComponentType } from 'react';

import { useSession } from '../hooks/useSession';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { DeliveriesScreen } from '../screens/deliveries/DeliveriesScreen';
import { DevelopersScreen } from '../screens/developers/DevelopersScreen';
import { RidersScreen } from '../screens/riders/RidersScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import type { Permission } from '../services/session.types';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './routes.types';

interface TabDefinition {
  name: keyof TabParamList;
  icon: LucideIcon;
  permission: Permission;
  screen: ComponentType;
}

const TABS: TabDefinition[] = [
  { name: 'Deliveries', icon: Package, permission: 'deliveries:read', screen: DeliveriesScreen },
  { name: 'Riders', icon: Bike, permission: 'fleet:write', screen: RidersScreen },
  { name: 'Analytics', icon: ChartLine, permission: 'analytics:read', screen: AnalyticsScreen },
  { name: 'Developers', icon: CodeXml, permission: 'developers:manage', screen: DevelopersScreen },
  { name: 'More', icon: Menu, permission: 'account:use', screen: MoreScreen },
];

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <FloatingTabBar {...props} />;

function createIconRenderer(Icon: LucideIcon) {
  return ({ color, size }: { color: string; size: number }) => <Icon color={color} size={size} />;
}

export function ConsoleTabs() {
  const { permissions } = useSession();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.filter(tab => permissions.includes(tab.permission)).map(({ name, icon, screen }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          options={{ tabBarIcon: createIconRenderer(icon) }}
        />
      ))}
    </Tabs.Navigator>
  );
}
