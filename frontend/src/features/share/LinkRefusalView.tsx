import { HOUR_MS, SHARE_LINK_VALID_AFTER_FINISH_MS } from '@packhorn/domain/constants';
import type { LinkRefusal } from '@packhorn/domain/share/link';
import { formatLocalDateTime, formatTimeZone } from '@packhorn/domain/time/format';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';

export function LinkRefusalView({ refusal }: { refusal: LinkRefusal }) {
  switch (refusal.status) {
    case 'notYet': {
      const { startAt, tz } = refusal;
      const startTime = `${formatLocalDateTime(startAt, tz, startAt)} ${formatTimeZone(startAt, tz)}`;
      return (
        <EmptyState
          icon="time"
          title="This run hasn't started yet"
          message={`It starts ${startTime}. Leave this page open and the map will appear.`}
        />
      );
    }
    case 'expired':
      return (
        <EmptyState
          icon="hourglass"
          title="This link has expired"
          message={`Links stop working ${SHARE_LINK_VALID_AFTER_FINISH_MS / HOUR_MS} hours after the run finishes.`}
        />
      );
    case 'cancelled':
      return (
        <EmptyState
          icon="close-circle"
          title="This run was cancelled"
          message="Ask for a link to the next one."
        />
      );
    case 'unknown':
      return (
        <EmptyState
          icon="help-circle"
          title="We don't know this link"
          message="Check that you copied all of it, or ask for it again."
        />
      );
  }
}

/** Shown until a page's first response arrives. */
export function LinkPendingView({ isDisconnected }: { isDisconnected: boolean }) {
  if (!isDisconnected) return <LoadingState message="Finding the pack…" />;
  return (
    <EmptyState
      icon="cloud-offline"
      title="Can't reach Packhorn"
      message="This page keeps trying by itself."
    />
  );
}
