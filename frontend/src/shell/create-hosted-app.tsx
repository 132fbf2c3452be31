import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapRendererContext } from '@/components/map/SceneMap';
import { FollowPage } from '@/features/share/FollowPage';
import { LinkPendingView, LinkRefusalView } from '@/features/share/LinkRefusalView';
import { stopPolling, usePolling } from '@/features/share/use-polling';
import type { MapRenderer } from '@/platform/map-scene';
import { palette } from '@/theme';

/** What an entry point of the hosted pages supplies. */
interface HostedServices {
  MapRenderer: MapRenderer;
  /** A dynamic import, so that only the TV page downloads Firebase. */
  loadTvPage(): Promise<{ default: ComponentType<{ token: string }> }>;
}

/** Creates the root component of `/follow/{token}` and `/tv/{token}`. */
export function createHostedApp({ MapRenderer, loadTvPage }: HostedServices): ComponentType {
  const [, linkKind, token] = window.location.pathname.split('/');

  /** Unlike `React.lazy`, it retries a failed download. */
  function TvPageLoader(props: { token: string }) {
    const { data: tvModule, hasFailed } = usePolling(loadTvPage, stopPolling);
    return tvModule ? <tvModule.default {...props} /> : <LinkPendingView isDisconnected={hasFailed} />;
  }

  function CurrentPage() {
    if (token && linkKind === 'follow') return <FollowPage token={token} />;
    if (token && linkKind === 'tv') return <TvPageLoader token={token} />;
    return <LinkRefusalView refusal={{ status: 'unknown' }} />;
  }

  return function HostedApp() {
    return (
      <MapRendererContext value={MapRenderer}>
        <View role="main" style={styles.page}>
          <CurrentPage />
        </View>
      </MapRendererContext>
    );
  };
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
});
