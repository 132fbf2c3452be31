import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { Run } from '@packhorn/domain/runs/run';
import { formatLocalDateTime } from '@packhorn/domain/time/format';
import { UNKNOWN_HASH_NAME } from '@packhorn/domain/users/user';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import { space } from '@/theme';
import { useProfiles } from '../people/use-profiles';
import { describePhoto } from './displayed-photo';
import { PhotoActions } from './PhotoActions';
import { PhotoModal } from './PhotoModal';
import type { GalleryPhoto } from './use-photos';

interface Props {
  run: Run;
  photos: readonly GalleryPhoto[];
  /** The viewer is closed while this names none of `photos`. */
  photoId: string | null;
  onPhotoChange: (photoId: string | null) => void;
}

function PhotoCaption({ photo, timeZone }: { photo: GalleryPhoto; timeZone: string }) {
  const now = useNow();
  const hashName = useProfiles([photo.userId]).get(photo.userId)?.hashName ?? UNKNOWN_HASH_NAME;
  return (
    <View style={styles.caption}>
      {photo.caption !== '' && (
        <Text color="textStrong" isCentered selectable>
          {photo.caption}
        </Text>
      )}
      <Text variant="caption" isCentered>
        {photo.key
          ? `${hashName} · ${formatLocalDateTime(photo.takenAt, timeZone, now)}`
          : 'Waiting to upload'}
      </Text>
    </View>
  );
}

export function PhotoViewer({ run, photos, photoId, onPhotoChange }: Props) {
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo) return null;

  const showNeighbor = (offset: number) => onPhotoChange((photos[index + offset] ?? photo).id);
  const createFling = (direction: number, offset: number) =>
    Gesture.Fling()
      .runOnJS(true)
      .direction(direction)
      .onStart(() => showNeighbor(offset));

  const footer = (
    <View style={styles.footer}>
      <IconButton
        icon="chevron-back"
        label="Previous photo"
        disabled={index === 0}
        onPress={() => showNeighbor(-1)}
      />
      <PhotoCaption photo={photo} timeZone={run.tz} />
      <IconButton
        icon="chevron-forward"
        label="Next photo"
        disabled={index === photos.length - 1}
        onPress={() => showNeighbor(1)}
      />
    </View>
  );
  return (
    <PhotoModal
      title={`Photo ${index + 1} of ${photos.length}`}
      action={<PhotoActions key={photo.id} run={run} photo={photo} />}
      footer={footer}
      onClose={() => onPhotoChange(null)}
    >
      <GestureDetector
        gesture={Gesture.Race(createFling(Directions.LEFT, 1), createFling(Directions.RIGHT, -1))}
      >
        <View collapsable={false} style={styles.fill}>
          <Zoomable key={photo.id} isDoubleTapEnabled>
            <View testID="viewed-photo" style={styles.image}>
              <Image
                source={{ uri: photo.urls.full }}
                placeholder={{ uri: photo.urls.thumbnail }}
                placeholderContentFit="contain"
                contentFit="contain"
                accessibilityLabel={describePhoto(photo)}
                style={styles.fill}
              />
            </View>
          </Zoomable>
        </View>
      </GestureDetector>
    </PhotoModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  image: { flex: 1, pointerEvents: 'none' },
  footer: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, gap: space.xs },
});
