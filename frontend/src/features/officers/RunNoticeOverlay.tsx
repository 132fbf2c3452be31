import { type RunNotice, runNoticeSchema } from '@packhorn/domain/officers/run-notice';
import { type Href, router } from 'expo-router';
import { deleteDoc, doc } from 'firebase/firestore';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/platform/clock';
import { reportError } from '@/platform/crash-reports';
import { useQuery } from '@/platform/firebase/use-live-data';
import { getServices } from '@/platform/services';
import { useUserId } from '@/platform/session';
import { palette, sizes, space } from '@/theme';

/** A later change to the same run reuses the id. */
const getNoticeKey = ({ id, at }: RunNotice) => `${id}/${at}`;

/** Says that a run the user is going to has moved or is cancelled, until they dismiss it. */
export function RunNoticeOverlay() {
  const userId = useUserId();
  const now = useNow();
  const insets = useSafeAreaInsets();
  // The deletion cannot take effect while offline.
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const notices = useQuery(
    { collection: 'runNotices', schema: runNoticeSchema, where: [['userId', '==', userId]] },
    { cacheKey: 'run-notices' },
  );

  function dismissNotice(notice: RunNotice): void {
    setDismissedKeys([...dismissedKeys, getNoticeKey(notice)]);
    deleteDoc(doc(getServices().firebase.db, 'runNotices', notice.id)).catch(reportError);
  }

  function openNotice(notice: RunNotice): void {
    dismissNotice(notice);
    router.navigate(notice.path as Href);
  }

  const shown = notices.data?.find(
    (notice) => notice.expiresAt > now && !dismissedKeys.includes(getNoticeKey(notice)),
  );
  if (!shown) return null;
  return (
    <Card testID="run-notice" role="alert" style={[styles.card, { top: insets.top + sizes.mapTarget }]}>
      <ListRow
        leading={<Icon name="megaphone" color="actionText" />}
        title={shown.title}
        subtitle={shown.body}
        onPress={() => openNotice(shown)}
        trailing={<IconButton icon="close" label="Dismiss" onPress={() => dismissNotice(shown)} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    padding: space.md,
    paddingRight: 0,
    borderColor: palette.action,
    backgroundColor: palette.actionTint,
  },
});
