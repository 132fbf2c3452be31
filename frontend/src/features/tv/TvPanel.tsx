import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';

export function TvPanel({ testID, children }: { testID: string; children: ReactNode }) {
  return (
    <Card testID={testID} style={styles.panel}>
      {children}
    </Card>
  );
}

export function TvPanelMessage({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View style={styles.message}>
      <Icon name={icon} size={28} color="actionText" />
      <Text variant="sheetTitle" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: 0, padding: 0 },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.sm },
});
