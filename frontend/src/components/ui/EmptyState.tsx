import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette, radii, sizes, space } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: Props) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={sizes.largeIcon} color="textMuted" />
      <Text variant="sheetTitle" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

export function LoadingState({ message }: { message: string }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message} size="large" color={palette.action} />
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
    borderRadius: radii.standard,
  },
});
