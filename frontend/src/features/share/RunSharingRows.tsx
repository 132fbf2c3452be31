import type { Run } from '@packhorn/domain/runs/run';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import { hasLinkLapsed, type LinkKind } from '@packhorn/domain/share/link';
import { router } from 'expo-router';
import { useState } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { useNow } from '@/platform/clock';
import { useHasRole } from '../memberships/use-memberships';
import { useIsInPack } from '../tracking/use-pack';
import { LinkSheet } from './LinkSheet';
import { ShareLinkRow } from './ShareLinkRow';

export function RunSharingRows({ run }: { run: Run }) {
  const now = useNow();
  const isInPack = useIsInPack(run);
  const isAdmin = useHasRole(run.kennelId, 'admin');
  const [openLinkKind, setOpenLinkKind] = useState<LinkKind | null>(null);
  return (
    <>
      <MenuRow
        icon="images"
        title="Gallery"
        subtitle="The pack's photos"
        onPress={() => router.push(`/run/${run.id}/gallery`)}
      />
      {getRunStatus(run, now) === 'finished' && (
        <MenuRow
          icon="play"
          title="Replay"
          subtitle="Watch the run again"
          onPress={() => router.push(`/run/${run.id}/replay`)}
        />
      )}
      {isInPack && <ShareLinkRow run={run} onPress={() => setOpenLinkKind('follow')} />}
      {isAdmin && !hasLinkLapsed(run, now) && (
        <MenuRow
          icon="tv"
          title="TV link"
          subtitle="The run on a big screen at the On Inn"
          onPress={() => setOpenLinkKind('tv')}
        />
      )}
      {openLinkKind && <LinkSheet run={run} kind={openLinkKind} onClose={() => setOpenLinkKind(null)} />}
    </>
  );
}
