import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { AppText, Touchable } from '../components/shared';
import { useTabBarOffset } from '../hooks/useBottomInset';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { useTabBarStore } from '../store/tabBar.store';
import { colors, radii, shadows, sizes, spacing, springConfig, tones } from '../theme';
import { TabBarBackdrop } from './TabBarBackdrop';

const BAR_PADDING = 5;

export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { width: windowWidth } = useWindowDimensions();
  const bottom = useTabBarOffset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isHidden = useTabBarStore(tabBar => tabBar.isHidden);
  const margin = useIsNarrowWindow() ? spacing.xs : spacing.md;
  const tabWidth = (windowWidth - 2 * (margin + BAR_PADDING)) / state.routes.length;
  const indicatorOffset = state.index * tabWidth;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorOffset, springConfig) }],
  }));

  if (isKeyboardVisible || isHidden) {
    return null;
  }
  return (
    <>
      <TabBarBackdrop height={bottom + sizes.tabBar} />
      <View role="tablist" style={[styles.bar, { bottom, left: margin, right: margin }]}>
        <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
        {state.routes.map((route, index) => {
          const isFocused = index === state.index;
          const color = isFocused ? colors.link : colors.textMuted;
          const selectTab = () => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented) {
              navigation.navigate(route.name);
            }
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isFocused}
              aria-label={route.name}
              onPress={selectTab}
              style={styles.tab}
            >
              {descriptors[route.key]?.options.tabBarIcon?.({
                focused: isFocused,
                color,
                size: 22,
              })}
              <AppText
                variant="tabLabel"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.1}
              >
                {route.name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: BAR_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  indicator: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: radii.round,
    backgroundColor: tones.accent.background,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
});
