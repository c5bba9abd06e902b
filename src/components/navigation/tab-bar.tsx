import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { TAB_BAR_HEIGHT } from '../../theme/tokens';
import { Touchable } from '../buttons/touchable';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';

type Tab = { routeName: string; label: string; icon: IconName; selectedIcon: IconName };

export const TABS: Tab[] = [
  {
    routeName: 'index',
    label: 'Dashboard',
    icon: 'view-dashboard-outline',
    selectedIcon: 'view-dashboard',
  },
  {
    routeName: 'parties',
    label: 'Parties',
    icon: 'storefront-outline',
    selectedIcon: 'storefront',
  },
  { routeName: 'reminders', label: 'Reminders', icon: 'bell-outline', selectedIcon: 'bell' },
  {
    routeName: 'history',
    label: 'History',
    icon: 'clock-check-outline',
    selectedIcon: 'clock-check',
  },
  { routeName: 'settings', label: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
];

/** Five labels fit on a 360-point screen only up to this text scale. */
const MAX_LABEL_SCALE = 1.2;

export function TabBar({
  state,
  descriptors,
  emitter,
  navigateToTab,
  insets,
}: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const selectedRoute = state.routes[state.index];
  const selectedRouteName = selectedRoute?.name;

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) throw new Error(`Tab route not found: routeName=${routeName}`);
    // `useScrollToTop` listens for this event.
    emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (routeName !== selectedRouteName) navigateToTab(route.key);
  }

  return (
    <Animated.View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
        selectedRoute && descriptors[selectedRoute.key]?.options.tabBarStyle,
      ]}
    >
      {TABS.map(({ routeName, label, icon, selectedIcon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'primary' : 'secondaryText';
        const indicatorColor = isSelected ? colors.primaryContainer : colors.surface;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <View style={[styles.indicator, { backgroundColor: indicatorColor }]}>
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
            </View>
            <AppText
              variant="badge"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
