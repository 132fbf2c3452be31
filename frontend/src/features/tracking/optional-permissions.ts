import { z } from 'zod';
import { askConfirmation } from '@/components/ui/confirm';
import { requestNotificationPermission } from '@/platform/notifications/local-notifications';
import { getServices } from '@/platform/services';
import { createStoredValue } from '@/platform/storage/stored-value';
import { saveAutoStartPlan } from './auto-start';
import { autoStartPlan } from './auto-start-store';

const hasAskedForBackgroundLocation = createStoredValue('background-location-asked', z.boolean(), false);

/** Asks for notifications and, once, for background location. Tracking works without either. */
export async function requestOptionalPermissions(): Promise<void> {
  await requestNotificationPermission();

  const { location } = getServices();
  const { isGranted, canAskAgain } = await location.getBackgroundPermission();
  if (isGranted || !canAskAgain || hasAskedForBackgroundLocation.get()) return;
  hasAskedForBackgroundLocation.set(true);

  // Android opens its settings page without a word of explanation.
  const isAccepted = await askConfirmation({
    title: 'Allow location all the time?',
    message:
      'Packhorn then keeps tracking a run if your phone closes the app, and can remind you when you reach a start. Your position is only shared while you track.',
    confirmLabel: 'Continue',
    cancelLabel: 'Not now',
  });
  if (!isAccepted || !(await location.requestBackgroundPermission())) return;
  // The plan's geofences could not be registered before.
  await saveAutoStartPlan(autoStartPlan.get());
}
