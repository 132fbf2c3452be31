import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { useRef } from 'react';
import { Platform, Share, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useAction } from '@/platform/use-action';
import { space } from '@/theme';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { QrCode } from './QrCode';
import { Text } from './Text';
import { showToast } from './toast';

const QR_CODE_SIZE = 150;

/** A link with its QR code, and the ways to pass either on. */
export function LinkActions({ url }: { url: string }) {
  const qrCodeRef = useRef<View>(null);
  const copyLink = useAction(async () => {
    const isCopied = await setStringAsync(url);
    showToast(isCopied ? 'Link copied' : "Couldn't copy. Select the link and copy it by hand.");
  });
  const shareLink = useAction(() => Share.share({ message: url }));
  const shareQrCode = useAction(async () => {
    const path = await captureRef(qrCodeRef, { format: 'png' });
    // On iOS the capture is a bare path.
    await shareAsync(path.startsWith('file://') ? path : `file://${path}`, { mimeType: 'image/png' });
  });

  return (
    <View style={styles.container}>
      <View ref={qrCodeRef} collapsable={false} style={styles.qrCode}>
        <QrCode url={url} size={QR_CODE_SIZE} />
      </View>
      <Text testID="link-url" variant="caption" selectable isCentered>
        {url}
      </Text>
      <Button label="Copy link" icon="copy" onPress={copyLink.run} />
      {Platform.OS !== 'web' && (
        <>
          <Button variant="secondary" label="Share link" icon="share-social" onPress={shareLink.run} />
          <Button variant="secondary" label="Share QR code" icon="qr-code" onPress={shareQrCode.run} />
        </>
      )}
      <ErrorText message={copyLink.errorMessage ?? shareLink.errorMessage ?? shareQrCode.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.md },
  qrCode: { alignSelf: 'center' },
});
