import { Banner } from '@/components/ui/Banner';
import { StatusPill } from './StatusPill';
import type { LivePack } from './use-live-pack';

/** Says when old positions are this phone's fault. */
export function ConnectionNotice({ pack }: { pack: LivePack }) {
  if (!pack.isInPack) return null;
  if (pack.isSignalLost)
    return <StatusPill isWarning icon="cloud-offline" text="You have no signal. The pack isn't updating." />;
  if (pack.remote.status !== 'error') return null;
  return (
    <Banner
      icon="alert-circle"
      title="Couldn't load the pack"
      action={{ label: 'Retry', onPress: pack.remote.retry }}
    />
  );
}
