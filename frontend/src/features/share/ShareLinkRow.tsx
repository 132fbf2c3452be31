import type { Run } from '@packhorn/domain/runs/run';
import { hasLinkLapsed } from '@packhorn/domain/share/link';
import { MenuRow } from '@/components/ui/MenuRow';
import { useNow } from '@/platform/clock';

export function ShareLinkRow({ run, onPress }: { run: Run; onPress: () => void }) {
  if (hasLinkLapsed(run, useNow())) return null;
  return (
    <MenuRow
      icon="share-social"
      title="Share link"
      subtitle="Friends and family follow in a browser"
      onPress={onPress}
    />
  );
}
