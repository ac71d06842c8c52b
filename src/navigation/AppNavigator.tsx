import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { PushListener } from '../components/alerts/PushListener';
import { UpgradePrompt } from '../components/billing/UpgradePrompt';
import { useSessionRefresh } from '../hooks/useSession';
import { useSessionStore } from '../store/session.store';
import { colors } from '../theme';
import { ConsoleTabs } from './ConsoleTabs';
import { AUTH_SCREENS, CONSOLE_SCREENS, ONBOARDING_SCREENS } from './stackScreens';

export interface AppNavigatorProps {
  /** The routes to open on, in place of the first screen. */
  initialState?: InitialState;
}

const Stack = createNativeStackNavigator();

const STACK_OPTIONS = { headerShown: false };

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

function renderScreens(screens: Record<string, ComponentType>) {
  return Object.entries(screens).map(([name, screen]) => (
    <Stack.Screen key={name} name={name} component={screen} />
  ));
}

function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>{renderScreens(AUTH_SCREENS)}</Stack.Navigator>
  );
}

function SignedInStack({ needsOnboarding }: { needsOnboarding: boolean }) {
  useSessionRefresh();
  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {renderScreens(needsOnboarding ? ONBOARDING_SCREENS : { Tabs: ConsoleTabs })}
        {renderScreens(CONSOLE_SCREENS)}
      </Stack.Navigator>
      <PushListener />
      <UpgradePrompt />
    </>
  );
}

export function AppNavigator({ initialState }: AppNavigatorProps) {
  const isRestoring = useSessionStore(state => state.isRestoring);
  const session = useSessionStore(state => state.session);
  if (isRestoring) {
    return null;
  }
  return (
    <NavigationContainer theme={NAVIGATION_THEME} initialState={initialState}>
      {session ? <SignedInStack needsOnboarding={session.needsOnboarding} /> : <SignedOutStack />}
    </NavigationContainer>
  );
}
