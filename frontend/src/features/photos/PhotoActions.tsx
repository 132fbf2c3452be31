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
import { deleteQueuedPhoto } from './photo-lane';
import type { GalleryPhoto } from './use-photos';
import { useToastedAction } from './use-toasted-action';

/** Delete for the owner, remove for an admin, and report for everyone but the owner. */
export function PhotoActions({ run, photo }: { run: Run; photo: GalleryPhoto }) {
  const isOwner = useUserId() === photo.userId;
  const isAdmin = useHasRole(run.kennelId, 'admin');
  const [isReporting, setIsReporting] = useState(false);
  const verb = isOwner ? 'Delete' : 'Remove';

  const deletePhoto = useToastedAction(async () => {
    if (photo.key) requireOnline();
    const isConfirmed = await askConfirmation({
      title: `${verb} this photo?`,
      message: photo.key
        ? "It goes for everyone, and can't be brought back."
        : "It won't be uploaded, and can't be brought back.",
      confirmLabel: verb,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (photo.key) await getServices().mediaStore.delete(photo.key);
    else deleteQueuedPhoto({ ...photo, runId: run.id });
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
