import type { Run } from '@packhorn/domain/runs/run';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { type ReactNode, useState } from 'react';
import { type PhotoDraft, type PhotoSource, pickPhotoDraft } from './photo-draft';
import { PhotoEditor } from './PhotoEditor';
import { useToastedAction } from './use-toasted-action';

interface PhotoPicker {
  pickPhoto(source: PhotoSource): void;
  isPicking: boolean;
  /** The crop and caption modal, for the caller to render. */
  editor: ReactNode;
}

export function usePhotoPicker(run: Run, knownFix: Fix | null = null): PhotoPicker {
  const [draft, setDraft] = useState<PhotoDraft | null>(null);
  const pick = useToastedAction(async (source: PhotoSource) =>
    setDraft(await pickPhotoDraft(source, run.tz)),
  );
  return {
    pickPhoto: pick.run,
    isPicking: pick.isPending,
    editor: draft && (
      <PhotoEditor run={run} draft={draft} knownFix={knownFix} onClose={() => setDraft(null)} />
    ),
  };
}
