import type { Run } from '@packhorn/domain/runs/run';
import type { LinkKind } from '@packhorn/domain/share/link';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { LinkActions } from '@/components/ui/LinkActions';
import { RemoteView } from '@/components/ui/RemoteView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLinkUrl } from './use-link-url';

const TEXTS: Record<LinkKind, { title: string; explanation: string }> = {
  follow: {
    title: 'Share this run',
    explanation:
      'Anyone with this link sees hash names, tracks and photos, 60 seconds behind. It works from the start until 12 hours after the finish.',
  },
  tv: {
    title: 'TV view',
    explanation: "Open this link in the TV's browser. It shows positions live, so don't pass it on.",
  },
};

export function LinkSheet({ run, kind, onClose }: { run: Run; kind: LinkKind; onClose: () => void }) {
  const url = useLinkUrl(run.id, kind);
  const { title, explanation } = TEXTS[kind];

  function openTvView(): void {
    onClose();
    router.push(`/run/${run.id}/tv`);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        kind === 'tv' && (
          <Button variant="neutral" icon="tv" label="Show on this device" onPress={openTvView} />
        )
      }
    >
      <Text>{explanation}</Text>
      <RemoteView remote={url} subject="the link">
        {(loadedUrl) => <LinkActions url={loadedUrl} />}
      </RemoteView>
    </Sheet>
  );
}
