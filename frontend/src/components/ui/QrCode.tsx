import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { palette, radii } from '@/theme';

export function QrCode({ url, size }: { url: string; size: number }) {
  return (
    <View
      testID="qr-code"
      role="img"
      aria-label="QR code of the link"
      style={[styles.quietZone, { padding: size / 10 }]}
    >
      <QRCode value={url} size={size} color={palette.black} backgroundColor={palette.textStrong} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: 'center', borderRadius: radii.standard, backgroundColor: palette.textStrong },
});
