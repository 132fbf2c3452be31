import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

export function Banner({ icon, title, message, action, testID }: Props) {
  return (
    <View testID={testID} style={styles.banner}>
      <Icon name={icon} color="actionText" />
      <View role="status" style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {message ? (
          <Text variant="caption" color="textBody">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radii.standard,
    borderWidth: 1,
    borderColor: palette.action,
    backgroundColor: palette.actionTint,
  },
  texts: { flex: 1, gap: 2, paddingVertical: 10 },
  action: { paddingHorizontal: space.xs },
});
