import { canControlRun, getRunControl } from '@packhorn/domain/pack/run-control';
import type { Run } from '@packhorn/domain/runs/run';
import { MenuRow } from '@/components/ui/MenuRow';
import { useNow } from '@/platform/clock';
import { useUserId } from '@/platform/session';
import { useMembership } from '../memberships/use-memberships';
import { openPackTool } from '../pack/pack-routes';

/** Links hares and admins to the pack list, which has the button that starts or ends the run. */
export function RunControlRow({ run }: { run: Run }) {
  const control = getRunControl(run, useNow());
  const isAllowed = canControlRun(run, useUserId(), useMembership(run.kennelId));
  if (!control || !isAllowed) return null;
  return (
    <MenuRow
      icon="flag"
      title="The pack"
      subtitle={`See who is out, and ${control} the run`}
      onPress={() => openPackTool('pack-list', run.id)}
    />
  );
}
