/** The four tabs. More carries a badge while feedback is unsent. */
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon';
import { useAppSelector } from '../hooks/useStore';
import { selectUnsentCount } from '../store/feedback/slice';
import { colors, fonts, TAB_BAR_HEIGHT, typography } from '../theme';
import type { IconName } from '../types/icon';
import type { TabParams } from '../types/navigation';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
  unsentCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? focusedIcon : icon} size={24} color={color} />
    ),
    tabBarBadge: unsentCount || undefined,
    tabBarAccessibilityLabel: unsentCount > 0 ? `Unsent feedback: ${unsentCount}. ${title}` : title,
  };
}

export function Tabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const unsentCount = useAppSelector(selectUnsentCount);
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.softInk,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.badge,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
      }}
    >
      <Tab.Screen name="FindTab" options={createTabOptions('Find', 'compass-outline', 'compass')}>
        {() => <TabStack first="Find" />}
      </Tab.Screen>
      <Tab.Screen
        name="FavoritesTab"
        options={createTabOptions('Favorites', 'star-outline', 'star')}
      >
        {() => <TabStack first="Favorites" />}
      </Tab.Screen>
      <Tab.Screen
        name="SavedTab"
        options={createTabOptions('Saved', 'bookmark-outline', 'bookmark')}
      >
        {() => <TabStack first="Saved" />}
      </Tab.Screen>
      <Tab.Screen
        name="MoreTab"
        options={createTabOptions(
          'More',
          'dots-horizontal-circle-outline',
          'dots-horizontal-circle',
          unsentCount,
        )}
      >
        {() => <TabStack first="More" />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2, borderTopWidth: 1 },
  badge: { end: -8, fontFamily: fonts.semiBold, fontSize: 12, color: colors.onAction },
});
