import { Image, Modal, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { palette, space } from '@/theme';
import { describePhoto, type DisplayedPhoto } from '../photos/displayed-photo';

/** The share page's viewer. The browser does the zooming, which keeps the gesture libraries out of the page. */
export function PhotoLightbox({ photo, onClose }: { photo: DisplayedPhoto; onClose: () => void }) {
  return (
    <Modal aria-label="Photo" onRequestClose={onClose}>
      <View style={styles.page}>
        <IconButton icon="close" label="Close" onPress={onClose} />
        <Image
          source={{ uri: photo.urls.full }}
          aria-label={describePhoto(photo)}
          resizeMode="contain"
          style={styles.image}
        />
        <Text color="textStrong" isCentered style={styles.caption}>
          {photo.caption}
        </Text>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.black },
  image: { flex: 1 },
  caption: { padding: space.xl },
});
