import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A screen opened from a link has nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  title: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  action?: ReactNode;
}

export function TopBar({ title, isTab = false, action }: Props) {
  return (
    <View style={[styles.bar, isTab && styles.tabBar]}>
      {!isTab && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
      <Text role="heading" variant={isTab ? 'tabTitle' : 'barTitle'} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.mapTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  tabBar: { paddingLeft: space.gutter, paddingTop: space.sm },
  title: { flex: 1, marginRight: space.md },
});
