import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getUserColor } from '@/components/user-color';
import { useUserId } from '@/platform/session';
import { palette, radii, sizes, space } from '@/theme';
import type { VisibleMessage } from './use-visible-messages';

const UNSENT_STATUS_STYLES = {
  pending: { label: 'Not sent yet', icon: 'time-outline', color: 'textMuted' },
  refused: { label: 'Not sent. Tap for options.', icon: 'alert-circle', color: 'dangerText' },
} as const;

function UnsentStatus({ status }: { status: keyof typeof UNSENT_STATUS_STYLES }) {
  const { label, icon, color } = UNSENT_STATUS_STYLES[status];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={sizes.smallIcon} color={color} />
      <Text variant="tag" color={color} style={styles.statusLabel}>
        {label}
      </Text>
    </View>
  );
}

interface Props {
  item: VisibleMessage;
  /** Null where the author is obvious. */
  authorName: string | null;
}

export function MessageBubble({ item: { message, status }, authorName }: Props) {
  const isOwn = message.userId === useUserId();
  return (
    <View testID="message" style={[styles.bubble, isOwn && styles.ownBubble]}>
      {authorName !== null && (
        <Text variant="tag" numberOfLines={1} style={{ color: getUserColor(message.userId) }}>
          {authorName}
        </Text>
      )}
      <Text color="textStrong">{message.body}</Text>
      {status !== 'sent' && <UnsentStatus status={status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: sizes.target,
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.hero,
    borderBottomLeftRadius: radii.segment,
    backgroundColor: palette.inset,
  },
  ownBubble: {
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.segment,
    backgroundColor: palette.actionTint,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  statusLabel: { flexShrink: 1 },
});
