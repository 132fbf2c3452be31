import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes } from '@/theme';

const TABS: { name: string; label: string; icon: IconName }[] = [
  { name: 'index', label: 'Runs', icon: 'footsteps' },
  { name: 'explore', label: 'Explore', icon: 'earth' },
  { name: 'chats', label: 'Chats', icon: 'chatbubbles' },
  { name: 'history', label: 'History', icon: 'stats-chart' },
  { name: 'profile', label: 'Profile', icon: 'person' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'actionText' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            testID={`tab-${label.toLowerCase()}`}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} />
            <Text variant="tag" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
            <View style={[styles.dot, isSelected && styles.selectedDot]} />
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
  },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: 6,
  },
  dot: { width: 4, height: 4, borderRadius: radii.full },
  selectedDot: { backgroundColor: palette.action },
});
