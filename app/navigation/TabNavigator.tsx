import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, createTint } from '@/constants/colors';
import { BORDER_WIDTH, radii, spacing } from '@/constants/layout';
import { fonts } from '@/constants/typography';

import type { TabRoutes } from './routes';
import { HomeScreen } from '../home/HomeScreen';
import { RacketListScreen } from '../racket/RacketListScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { StatisticsScreen } from '../statistics/StatisticsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Rackets', icon: 'tennisball', component: RacketListScreen },
  { name: 'Statistics', icon: 'stats-chart', component: StatisticsScreen },
  { name: 'Settings', icon: 'settings', component: SettingsScreen },
] as const;

function renderTabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      style={[styles.tabBar, { paddingBottom: Math.max(insets.bottom, spacing.item) }]}
    >
      {TABS.map(({ name, icon }, index) => {
        const isSelected = state.index === index;
        const color = isSelected ? colors.primary : colors.textMuted;
        return (
          <Touchable
            key={name}
            role="tab"
            label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText
              variant="chart"
              color={color}
              maxFontSizeMultiplier={1.2}
              style={isSelected ? styles.selectedLabel : styles.label}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    flexDirection: 'row',
    gap: spacing.tight,
    paddingHorizontal: spacing.item,
    paddingTop: 7,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, minHeight: 56, borderRadius: radii.control },
  selectedTab: { backgroundColor: createTint(colors.primary) },
  label: { fontFamily: fonts.medium },
  selectedLabel: { fontFamily: fonts.semiBold },
});
