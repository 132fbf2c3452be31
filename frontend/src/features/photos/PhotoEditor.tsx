import { zodResolver } from '@hookform/resolvers/zod';
import type { Position } from '@packhorn/domain/geo/position';
import { getLargestCrop, zoomCrop } from '@packhorn/domain/photos/crop';
import { photoFormSchema } from '@packhorn/domain/photos/photo';
import type { Run } from '@packhorn/domain/runs/run';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Segments } from '@/components/ui/Segments';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { getNow } from '@/platform/clock';
import { playSuccessHaptic } from '@/platform/haptics';
import { useLiveFix } from '@/platform/location/use-live-fix';
import { isOnline } from '@/platform/network/connection';
import { useUserId } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { CropView } from './CropView';
import { encodeDraft, getDraftPosition, type PhotoDraft } from './photo-draft';
import { enqueuePhoto } from './photo-lane';
import { PhotoModal } from './PhotoModal';

const ZOOM_STEP = 1.25;
/** A null aspect ratio is the image's own. */
const ASPECT_RATIO_OPTIONS = [
  { value: null, label: 'Original' },
  { value: 1, label: 'Square' },
  { value: 16 / 9, label: 'Wide' },
];

interface Props {
  run: Run;
  draft: PhotoDraft;
  /** A fix that the screen beneath already has, which saves waiting for a new one. */
  knownFix: Fix | null;
  onClose: () => void;
}

/** Keeps the first usable position, so that running on while typing a caption does not move the photo. */
function useDraftPosition(draft: PhotoDraft, knownFix: Fix | null): Position | null {
  const [position, setPosition] = useState(draft.position);
  const liveFix = useLiveFix(draft.source === 'camera' && !position);
  const candidate = getDraftPosition(draft, liveFix ?? knownFix);
  if (!position && candidate) setPosition(candidate);
  return position;
}

export function PhotoEditor({ run, draft, knownFix, onClose }: Props) {
  const userId = useUserId();
  const position = useDraftPosition(draft, knownFix);
  const isConcealedHare = run.concealedHareIds.includes(userId);
  const originalAspectRatio = draft.size.width / draft.size.height;
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [crop, setCrop] = useState(() => getLargestCrop(draft.size, originalAspectRatio));
  const [isOnMap, setIsOnMap] = useState(true);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(photoFormSchema),
    defaultValues: { caption: '' },
    mode: 'onChange',
  });

  const postPhoto = useAction(async (caption: string) => {
    const { lat, lng } = (isOnMap && !isConcealedHare && position) || { lat: null, lng: null };
    const jpegUri = await encodeDraft(draft, crop);
    const { takenAt } = draft;
    const postedAt = Math.max(takenAt, getNow());
    await enqueuePhoto(
      { id: randomUUID(), runId: run.id, userId, lat, lng, caption, takenAt, postedAt },
      jpegUri,
    );
    playSuccessHaptic();
    onClose();
    showToast(isOnline() ? 'Photo added' : "Photo saved. It uploads when you're back online.");
  });

  function selectAspectRatio(value: number | null): void {
    setAspectRatio(value);
    setCrop(getLargestCrop(draft.size, value ?? originalAspectRatio));
  }

  async function confirmClose(): Promise<void> {
    const hasUnsavedWork = draft.source === 'camera' || getValues('caption') !== '';
    const canClose =
      !hasUnsavedWork ||
      (await askConfirmation({
        title: 'Discard this photo?',
        message: "It hasn't been added to the run.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  const applyZoom = (factor: number) => setCrop(zoomCrop(crop, draft.size, factor));
  const zoomButtons = (
    <>
      <IconButton icon="remove-circle-outline" label="Zoom out" onPress={() => applyZoom(1 / ZOOM_STEP)} />
      <IconButton icon="add-circle-outline" label="Zoom in" onPress={() => applyZoom(ZOOM_STEP)} />
    </>
  );
  const footer = (
    <>
      <Segments options={ASPECT_RATIO_OPTIONS} value={aspectRatio} onChange={selectAspectRatio} />
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        placeholder="Optional"
        returnKeyType="done"
      />
      {position && !isConcealedHare ? (
        <SwitchRow title="Show on the map" value={isOnMap} onChange={setIsOnMap} />
      ) : (
        <Text variant="caption">
          {isConcealedHare ? 'Your trail is hidden' : 'This photo has no position'}, so it goes in the gallery
          only.
        </Text>
      )}
      <ErrorText message={postPhoto.errorMessage} />
      <Button
        label="Post photo"
        isPending={postPhoto.isPending}
        onPress={handleSubmit(({ caption }) => postPhoto.run(caption))}
      />
    </>
  );
  return (
    <PhotoModal title="New photo" action={zoomButtons} footer={footer} onClose={confirmClose}>
      <CropView uri={draft.uri} imageSize={draft.size} crop={crop} onCropChange={setCrop} />
    </PhotoModal>
  );
}
