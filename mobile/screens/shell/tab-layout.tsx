import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useColors } from '@/contexts/theme-context';

const TABS: { name: string; title: string; icon: IconName; activeIcon: IconName }[] = [
  { name: 'index', title: 'Lists', icon: 'list-outline', activeIcon: 'list' },
  { name: 'recipes', title: 'Recipes', icon: 'restaurant-outline', activeIcon: 'restaurant' },
  { name: 'trip', title: 'Trip', icon: 'cart-outline', activeIcon: 'cart' },
  { name: 'history', title: 'History', icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const services = useServices();
  const activeName = state.routes[state.index]?.name;
  const barStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({ name, title, icon, activeIcon }) => {
        const isActive = name === activeName;
        const color = isActive ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={title}
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => {
              services.playHaptic('selection');
              navigation.navigate(name);
            }}
          >
            <Icon name={isActive ? activeIcon : icon} color={color} size={24} />
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabLayout(): ReactElement {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
});
