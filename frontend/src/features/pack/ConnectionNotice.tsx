import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { StatusPill } from './StatusPill';
import type { LivePack } from './use-live-pack';

/** Shown when positions are old because of this phone's connection. */
export function ConnectionNotice({ pack, isFullWidth = false }: { pack: LivePack; isFullWidth?: boolean }) {
  if (!pack.isInPack) return null;
  if (pack.isSignalLost) {
    return (
      <StatusPill
        isWarning
        icon="cloud-offline"
        text="You have no signal. The pack isn't updating."
        style={isFullWidth && styles.strip}
      />
    );
  }
  if (pack.remote.status !== 'error') return null;
  return (
    <Banner
      icon="alert-circle"
      title="Couldn't load the pack"
      action={{ label: 'Retry', onPress: pack.remote.retry }}
    />
  );
}

const styles = StyleSheet.create({
  strip: { alignSelf: 'stretch', justifyContent: 'center', borderRadius: 0, borderWidth: 0 },
});
