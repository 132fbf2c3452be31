import type { Photo } from '@packhorn/domain/photos/photo';
import type { Run } from '@packhorn/domain/runs/run';
import { useState } from 'react';
import { askConfirmation } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/toast';
import { requireOnline } from '@/platform/network/connection';
import { getServices } from '@/platform/services';
import { useUserId } from '@/platform/session';
import { useHasRole } from '../memberships/use-memberships';
import { ReportSheet } from '../reports/ReportSheet';
import { useToastedAction } from './use-toasted-action';

/** Delete for the owner, remove for an admin, and report for everyone but the owner. */
export function PhotoActions({ run, photo }: { run: Run; photo: Photo }) {
  const isOwner = useUserId() === photo.userId;
  const isAdmin = useHasRole(run.kennelId, 'admin');
  const [isReporting, setIsReporting] = useState(false);
  const verb = isOwner ? 'Delete' : 'Remove';

  const deletePhoto = useToastedAction(async () => {
    requireOnline();
    const isConfirmed = await askConfirmation({
      title: `${verb} this photo?`,
      message: "It goes for everyone, and can't be brought back.",
      confirmLabel: verb,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await getServices().mediaStore.delete(photo.key);
    showToast(isOwner ? 'Photo deleted' : 'Photo removed');
  });

  return (
    <>
      {!isOwner && (
        <IconButton icon="flag-outline" label="Report photo" onPress={() => setIsReporting(true)} />
      )}
      {(isOwner || isAdmin) && (
        <IconButton
          icon="trash-outline"
          color="dangerText"
          label={`${verb} photo`}
          disabled={deletePhoto.isPending}
          onPress={deletePhoto.run}
        />
      )}
      {isReporting && (
        <ReportSheet
          target={{ kind: 'photo', runId: run.id, photoId: photo.id }}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
