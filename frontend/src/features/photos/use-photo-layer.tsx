import { useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import { palette, radii } from '@/theme';
import { describePhoto, type DisplayedPhoto } from './displayed-photo';

const PIN_SIZE = { width: 44, height: 44 };
/** Beneath marks and runners. */
const Z_INDEX = 1;
/** Each pin is a native bitmap, and more than this many hide the trail. */
const MAX_PIN_COUNT = 100;

/** A native marker is redrawn only when its appearance changes, so the loading of its image is part of that. */
const useLoadedUrls = create<Record<string, boolean>>(() => ({}));

function PhotoPin({ url }: { url: string; isLoaded: boolean }) {
  return (
    <View style={styles.casing}>
      <View style={styles.frame}>
        <Image
          source={{ uri: url }}
          fadeDuration={0}
          onLoad={() => url in useLoadedUrls.getState() || useLoadedUrls.setState({ [url]: true })}
          style={styles.image}
        />
      </View>
    </View>
  );
}

/** Thumbnails of the photos that have a position. `photos` must be ordered newest first. */
export function usePhotoLayer(
  photos: readonly DisplayedPhoto[] | undefined,
  onPhotoPress?: (photoId: string) => void,
): MapLayer {
  const loadedUrls = useLoadedUrls();
  return useMemo(() => {
    const pins = (photos ?? []).flatMap((photo) => {
      if (photo.lat === null || photo.lng === null) return [];
      const position = { lat: photo.lat, lng: photo.lng };
      const url = photo.urls.thumbnail;
      const appearance = { url, isLoaded: url in loadedUrls };
      return [
        {
          id: photo.id,
          position,
          accessibilityLabel: describePhoto(photo),
          appearance,
          size: PIN_SIZE,
          zIndex: Z_INDEX,
        },
      ];
    });
    return createMapLayer({
      name: 'photo',
      scene: { pins: pins.slice(0, MAX_PIN_COUNT) },
      PinView: PhotoPin,
      onPinPress: onPhotoPress && ((pin: { id: string }) => onPhotoPress(pin.id)),
    });
  }, [photos, loadedUrls, onPhotoPress]);
}

const styles = StyleSheet.create({
  casing: { ...PIN_SIZE, padding: 1.5, borderRadius: radii.segment + 3, backgroundColor: palette.page },
  frame: { flex: 1, padding: 2, borderRadius: radii.segment + 2, backgroundColor: palette.textStrong },
  image: { flex: 1, borderRadius: radii.segment, backgroundColor: palette.inset },
});
