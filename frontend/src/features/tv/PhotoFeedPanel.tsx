import { SECOND_MS } from '@packhorn/domain/constants';
import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { describePhoto, type DisplayedPhoto } from '../photos/displayed-photo';
import { TvPanel, TvPanelMessage } from './TvPanel';

const SLIDE_DURATION_MS = 8 * SECOND_MS;

interface Props {
  /** Newest first. */
  photos: DisplayedPhoto[];
  captionLineCount: number;
}

function Slideshow({ photos, captionLineCount }: Props) {
  const [slideCount, setSlideCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSlideCount((count) => count + 1), SLIDE_DURATION_MS);
    return () => clearInterval(timer);
  }, []);

  const photo = photos[slideCount % photos.length];
  if (!photo) return <TvPanelMessage icon="camera" message="Trail photos show up here" />;
  return (
    <>
      <Image
        source={{ uri: photo.urls.full }}
        aria-label={describePhoto(photo)}
        resizeMode="contain"
        style={styles.image}
      />
      {photo.caption !== '' && (
        <Text variant="rowTitle" numberOfLines={captionLineCount} isCentered style={styles.caption}>
          {photo.caption}
        </Text>
      )}
    </>
  );
}

/** Cycles through the run's photos, and starts again from the newest whenever one arrives. */
export function PhotoFeedPanel(props: Props) {
  return (
    <TvPanel testID="photo-feed">
      <Slideshow key={props.photos[0]?.id} {...props} />
    </TvPanel>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  caption: { marginHorizontal: space.sm, marginVertical: space.xs },
});
