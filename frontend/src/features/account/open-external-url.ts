import { Linking } from 'react-native';
import { showToast } from '@/components/ui/toast';

export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast('No app on this phone can open that.'));
}
