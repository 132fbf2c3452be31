import {
  createInviteEndpoint,
  formatInviteCode,
  inviteSchema,
  revokeInviteEndpoint,
} from '@packhorn/domain/kennels/invite';
import { getInviteUrl } from '@packhorn/domain/kennels/links';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { LinkActions } from '@/components/ui/LinkActions';
import { RemoteView } from '@/components/ui/RemoteView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { callApi } from '@/platform/firebase/call-api';
import { useDocument } from '@/platform/firebase/use-live-data';
import { getServices } from '@/platform/services';
import { useAction } from '@/platform/use-action';

export function InviteSheet({ kennelId, onClose }: { kennelId: string; onClose: () => void }) {
  const storedInvite = useDocument({ path: `kennelInvites/${kennelId}`, schema: inviteSchema });
  const createInvite = useAction(() => callApi(createInviteEndpoint, { kennelId }));
  const revokeInvite = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Revoke this invite?',
      message: 'Its link and QR code stop working. People who have joined stay members.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) await callApi(revokeInviteEndpoint, { kennelId });
  });

  return (
    <Sheet title="Invite members" onClose={onClose}>
      <Text color="textMuted">
        Anyone with the invite becomes a member, and can see the pack live on your runs.
      </Text>
      <RemoteView remote={storedInvite} subject="the invite">
        {(invite) =>
          invite ? (
            <>
              <Text testID="invite-code" variant="smallFigure" selectable isCentered>
                {formatInviteCode(invite.code)}
              </Text>
              <LinkActions url={getInviteUrl(getServices().settings.publicUrl, invite.code)} />
              <Button
                variant="delete"
                label="Revoke invite"
                isPending={revokeInvite.isPending}
                onPress={revokeInvite.run}
              />
            </>
          ) : (
            <Button
              label="Create invite link"
              icon="link"
              isPending={createInvite.isPending}
              onPress={createInvite.run}
            />
          )
        }
      </RemoteView>
      <ErrorText message={createInvite.errorMessage ?? revokeInvite.errorMessage} />
    </Sheet>
  );
}
