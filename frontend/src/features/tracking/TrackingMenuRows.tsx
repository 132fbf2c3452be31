import { acceptsRsvps } from '@packhorn/domain/runs/run-status';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { MenuRow } from '@/components/ui/MenuRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/toast';
import { useNow } from '@/platform/clock';
import { reportError } from '@/platform/crash-reports';
import { requestLocationPermission } from '@/platform/location/permission';
import { useUserId } from '@/platform/session';
import { useStoredValue } from '@/platform/storage/stored-value';
import { useAction } from '@/platform/use-action';
import type { PackContext } from '../pack/pack-extension';
import { useDistanceUnit } from '../people/use-profiles';
import { getAutoStartSetting } from './auto-start-store';
import { deleteOwnTrack } from './delete-own-track';
import { requestOptionalPermissions } from './optional-permissions';
import { useOwnChunks } from './own-chunks';
import { describeAutoStart } from './tracking-texts';
import { useAutoStartStatus } from './use-auto-start-status';

export function AutoStartRow({ run, fix }: PackContext) {
  const now = useNow();
  const setting = getAutoStartSetting(useUserId());
  const isEnabled = useStoredValue(setting);
  const subtitle = describeAutoStart(useAutoStartStatus(run, fix), useDistanceUnit());

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    setting.set(shouldEnable);
    if (shouldEnable && (await requestLocationPermission())) await requestOptionalPermissions();
  }

  if (!acceptsRsvps(run, now)) return null;
  return (
    <SwitchRow
      title="Auto-start"
      subtitle={subtitle}
      value={isEnabled}
      onChange={(value) => setEnabled(value).catch(reportError)}
    />
  );
}

export function DeleteTrackRow({ run, closeMenu }: PackContext) {
  const userId = useUserId();
  const hasTrack = useOwnChunks(run.id, userId).length > 0;
  const deletion = useAction(async () => {
    await deleteOwnTrack(run.id, userId);
    closeMenu();
    showToast('Your track is deleted.');
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete your track?',
      message:
        'Tracking stops, and your track leaves the map and the replay for good. Your marks and photos stay.',
      confirmLabel: 'Delete track',
      isDestructive: true,
    });
    if (isConfirmed) await deletion.run();
  }

  if (!hasTrack && !deletion.isPending && !deletion.errorMessage) return null;
  return (
    <>
      <MenuRow
        icon="trash"
        title="Delete my track"
        subtitle={deletion.isPending ? 'Deleting…' : 'Removes it from this run for everyone'}
        onPress={confirmDeletion}
      />
      <ErrorText message={deletion.errorMessage} />
    </>
  );
}
