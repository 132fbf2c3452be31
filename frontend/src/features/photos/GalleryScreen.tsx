import type { Run } from '@packhorn/domain/runs/run';
import { formatCount } from '@packhorn/domain/text/count';
import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, space } from '@/theme';
import { describePhoto } from './displayed-photo';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoPicker } from './use-photo-picker';
import { type GalleryPhoto, usePhotos } from './use-photos';

const COLUMN_COUNT = 3;
const TILE_PADDING = 2;

function PhotoTile({ photo, onPress }: { photo: GalleryPhoto; onPress: () => void }) {
  const isQueued = photo.key === null;
  return (
    <Touchable
      aria-label={isQueued ? `${describePhoto(photo)}, waiting to upload` : describePhoto(photo)}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.thumbnail}>
        <Image
          source={{ uri: photo.urls.thumbnail }}
          recyclingKey={photo.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
        {isQueued && (
          <View style={styles.queuedOverlay}>
            <Icon name="cloud-upload" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

function PhotoGrid({ run, photos }: { run: Run; photos: GalleryPhoto[] }) {
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const queuedCount = photos.filter(({ key }) => key === null).length;
  if (photos.length === 0) {
    return (
      <EmptyState
        icon="images"
        title="No photos yet"
        message="Add the first one. Photos taken on trail also show on the map."
      />
    );
  }
  return (
    <>
      {queuedCount > 0 && (
        <View style={styles.banner}>
          <Banner
            icon="cloud-upload"
            title={`${formatCount(queuedCount, 'photo')} waiting to upload`}
            message="Safe on this phone until there's a signal."
          />
        </View>
      )}
      <FlashList
        data={photos}
        numColumns={COLUMN_COUNT}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => <PhotoTile photo={item} onPress={() => setViewedPhotoId(item.id)} />}
      />
      <PhotoViewer run={run} photos={photos} photoId={viewedPhotoId} onPhotoChange={setViewedPhotoId} />
    </>
  );
}

/** For a member of the run's pack. */
export function GalleryScreen({ run }: { run: Run }) {
  const photos = usePhotos(run, true);
  const { pickPhoto, isPicking, editor } = usePhotoPicker(run);
  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon="camera"
        label="Camera"
        disabled={isPicking}
        onPress={() => pickPhoto('camera')}
      />
      <Button
        icon="images"
        label="Add a photo"
        isPending={isPicking}
        onPress={() => pickPhoto('library')}
        style={styles.mainButton}
      />
    </View>
  );
  return (
    <Screen title="Gallery" isScrollable={false} footer={footer}>
      <RemoteView remote={photos} subject="the photos">
        {(list) => <PhotoGrid run={run} photos={list} />}
      </RemoteView>
      {editor}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  grid: { paddingHorizontal: space.gutter - TILE_PADDING, paddingBottom: space.md },
  tile: { aspectRatio: 1, padding: TILE_PADDING },
  thumbnail: { flex: 1, overflow: 'hidden', borderRadius: radii.segment, backgroundColor: palette.inset },
  queuedOverlay: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.scrim },
  buttons: { flexDirection: 'row', gap: space.sm },
  mainButton: { flex: 1 },
});
