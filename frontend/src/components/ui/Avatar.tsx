import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '@/theme';
import { getUserColor } from '../user-color';
import { Text } from './Text';

interface Props {
  userId: string;
  name: string;
  size?: number;
}

export function Avatar({ userId, name, size = sizes.tile }: Props) {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: getUserColor(userId) }]}
    >
      <Text
        variant="rowTitle"
        color="textOnBright"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38 }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
