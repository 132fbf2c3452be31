import { type Role, ROLES } from '@packhorn/domain/kennels/membership';
import { setBarredEndpoint, setRoleEndpoint } from '@packhorn/domain/roles/role-changes';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { callApi } from '@/platform/firebase/call-api';
import { useUserId } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { ROLE_TEXTS } from './role-texts';
import { useKennelMemberships } from './use-kennel-people';

const BAR_EFFECT =
  "A barred hasher loses their roles and comes off this kennel's upcoming runs. They can't RSVP, chat, track or see the pack here.";

interface Props {
  kennelId: string;
  userId: string;
  hashName: string;
  onClose: () => void;
}

export function RolesSheet({ kennelId, userId, hashName, onClose }: Props) {
  const isSelf = useUserId() === userId;
  const membership = useKennelMemberships(kennelId).data?.find((candidate) => candidate.userId === userId);
  const roles = membership?.roles ?? [];
  const hasOfficerRole = roles.some((role) => role !== 'member');

  const roleChange = useAction(async (role: Role, isGranted: boolean) => {
    if (isSelf && role === 'admin') {
      const isConfirmed = await askConfirmation({
        title: 'Stop being an admin?',
        message: 'Only another admin can give you the role back.',
        confirmLabel: 'Step down',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await callApi(setRoleEndpoint, { kennelId, userId, role, isGranted });
  });
  const barChange = useAction(async (isBarred: boolean) => {
    if (isBarred) {
      const isConfirmed = await askConfirmation({
        title: `Bar ${hashName}?`,
        message: BAR_EFFECT,
        confirmLabel: 'Bar',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await callApi(setBarredEndpoint, { kennelId, userId, isBarred });
  });

  const isBarred = membership?.isBarred === true;
  const footer = (
    <>
      <ErrorText message={barChange.errorMessage ?? roleChange.errorMessage} />
      {!isSelf && (
        <Button
          variant={isBarred ? 'secondary' : 'delete'}
          label={isBarred ? 'Lift the bar' : 'Bar from this kennel'}
          isPending={barChange.isPending}
          onPress={() => barChange.run(!isBarred)}
        />
      )}
    </>
  );
  return (
    <Sheet title={hashName} onClose={onClose} footer={footer}>
      {isBarred ? (
        <Text>{BAR_EFFECT}</Text>
      ) : (
        ROLES.map((role) => (
          <SwitchRow
            key={role}
            {...ROLE_TEXTS[role]}
            value={role === 'member' ? roles.length > 0 : roles.includes(role)}
            disabled={roleChange.isPending || (role === 'member' && hasOfficerRole)}
            onChange={(isGranted) => roleChange.run(role, isGranted)}
          />
        ))
      )}
    </Sheet>
  );
}
