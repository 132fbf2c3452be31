import { router } from 'expo-router';
import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import type { PackContext, PackExtension } from '../pack/pack-extension';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoLayer } from './use-photo-layer';
import { usePhotoPicker } from './use-photo-picker';
import { usePhotos } from './use-photos';

export function usePhotosExtension({ run, isInPack, fix, closeMenu }: PackContext): PackExtension {
  const photos = usePhotos(run, isInPack).data;
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const layer = usePhotoLayer(photos, setViewedPhotoId);
  const { pickPhoto, isPicking, editor } = usePhotoPicker(run, fix);
  if (!isInPack) return {};

  function openGallery(): void {
    closeMenu();
    router.push(`/run/${run.id}/gallery`);
  }

  return {
    layers: [layer],
    control: (
      <IconButton
        variant="map"
        icon="camera"
        label="Take a photo"
        disabled={isPicking}
        onPress={() => pickPhoto('camera')}
      />
    ),
    menuRows: <MenuRow icon="images" title="Gallery" onPress={openGallery} />,
    overlay: (
      <>
        {editor}
        <PhotoViewer
          run={run}
          photos={photos ?? []}
          photoId={viewedPhotoId}
          onPhotoChange={setViewedPhotoId}
        />
      </>
    ),
  };
}
