import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

export function StatTile({ value, label, testID }: { value: string; label: string; testID?: string }) {
  return (
    <Card testID={testID} style={styles.tile}>
      <Text variant="figure" color="actionText" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="label" isCentered>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: space.xs, padding: space.md },
});
