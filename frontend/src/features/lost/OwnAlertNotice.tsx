import { getAlertPosition } from '@packhorn/domain/lost/lost-alert';
import { router } from 'expo-router';
import { Banner } from '@/components/ui/Banner';
import type { OwnLostAlert } from './use-own-lost-alert';

const TEST_ID = 'own-lost-alert';
const REVIEW_ACTION = { label: 'Review', onPress: () => router.navigate('/not-sent') };

export function OwnAlertNotice({ ownAlert }: { ownAlert: OwnLostAlert }) {
  const foundAction = { label: "I'm found", onPress: ownAlert.resolveAlert };
  switch (ownAlert.status) {
    case 'none':
      return null;
    case 'notSent':
      return (
        <Banner
          testID={TEST_ID}
          icon="cloud-offline"
          title="Alert not sent yet"
          message="It goes as soon as you have signal."
          action={foundAction}
        />
      );
    case 'refused':
      return (
        <Banner
          testID={TEST_ID}
          icon="alert-circle"
          title="Alert not sent"
          message="It wasn't accepted. Phone a hare."
          action={ownAlert.openAlert ? foundAction : REVIEW_ACTION}
        />
      );
    case 'sent':
      return (
        <Banner
          testID={TEST_ID}
          icon="help-buoy"
          title="Alert sent"
          message={
            ownAlert.openAlert && getAlertPosition(ownAlert.openAlert)
              ? "Your pin is on the pack's map."
              : "It has no position. Say where you are in the run's chat."
          }
          action={foundAction}
        />
      );
    case 'resolving':
      return (
        <Banner
          testID={TEST_ID}
          icon="cloud-offline"
          title="Calling off your alert"
          message="This goes through as soon as you have signal."
        />
      );
    case 'resolved':
      return (
        <Banner
          testID={TEST_ID}
          icon="checkmark-circle"
          title="Alert resolved"
          message="Still lost? Send it again."
          action={{ label: 'Dismiss', onPress: ownAlert.dismissResolution }}
        />
      );
  }
}
