import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Menu from 'lucide-react-native/icons/menu';
import Package from 'lucide-react-native/icons/package';
import type { ComponentType } from 'react';

import { useSession } from '../hooks/useSession';
import type { Permission } from '../services/session.types';
import { analyticsArea } from './areas/analytics';
import { deliveriesArea } from './areas/deliveries';
import { developersArea } from './areas/developers';
import { ridersArea } from './areas/riders';
import { settingsArea } from './areas/settings';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './routes.types';

interface TabDefinition {
  name: keyof TabParamList;
  icon: LucideIcon;
  permission: Permission;
  screen: ComponentType | undefined;
}

const TABS: TabDefinition[] = [
  {
    name: 'Deliveries',
    icon: Package,
    permission: 'deliveries:read',
    screen: deliveriesArea.tabScreen,
  },
  { name: 'Riders', icon: Bike, permission: 'fleet:write', screen: ridersArea.tabScreen },
  {
    name: 'Analytics',
    icon: ChartLine,
    permission: 'analytics:read',
    screen: analyticsArea.tabScreen,
  },
  {
    name: 'Developers',
    icon: CodeXml,
    permission: 'developers:manage',
    screen: developersArea.tabScreen,
  },
  { name: 'More', icon: Menu, permission: 'account:use', screen: settingsArea.tabScreen },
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
      {TABS.filter(tab => permissions.includes(tab.permission)).map(
        ({ name, icon, screen }) =>
          screen && (
            <Tabs.Screen
              key={name}
              name={name}
              component={screen}
              options={{ tabBarIcon: createIconRenderer(icon) }}
            />
          ),
      )}
    </Tabs.Navigator>
  );
}
