import {
  DEFAULT_KENNEL_SETTINGS,
  type KennelSettings,
  kennelSettingsSchema,
} from '@packhorn/domain/write-ups/kennel-settings';
import {
  EMPTY_DRAFT,
  EMPTY_MAILING,
  type WriteUp,
  type WriteUpDraft,
  writeUpDraftSchema,
  type WriteUpMailing,
  writeUpMailingSchema,
  writeUpSchema,
} from '@packhorn/domain/write-ups/write-up';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useDocument } from '@/platform/firebase/use-live-data';

export function useWriteUp(runId: string): Remote<WriteUp | null> {
  return useDocument({ path: `writeUps/${runId}`, schema: writeUpSchema });
}

export function useWriteUpDraft(runId: string): Remote<WriteUpDraft> {
  const draft = useDocument({ path: `writeUpDrafts/${runId}`, schema: writeUpDraftSchema });
  return mapRemote(draft, (data) => data ?? EMPTY_DRAFT);
}

export function useWriteUpMailing(runId: string): Remote<WriteUpMailing> {
  const mailing = useDocument({ path: `writeUpMailings/${runId}`, schema: writeUpMailingSchema });
  return mapRemote(mailing, (data) => data ?? EMPTY_MAILING);
}

export function useKennelSettings(kennelId: string): Remote<KennelSettings> {
  const settings = useDocument({ path: `kennelSettings/${kennelId}`, schema: kennelSettingsSchema });
  return mapRemote(settings, (data) => data ?? DEFAULT_KENNEL_SETTINGS);
}
