import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A control of its own beside the row, in place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({ title, subtitle, leading, trailing, onPress, testID }: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.main}>
          {content}
          {!trailing && <Icon name="chevron-forward" size={sizes.smallIcon} color="textMuted" />}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: { flex: 1, minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1, gap: 2, paddingVertical: space.xs },
});
