import type { Fix } from '@packhorn/domain/tracking/track-point';
import type { ReactNode } from 'react';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { requestLocationPermission, useLocationPermission } from '@/platform/location/permission';

interface Props {
  position: Fix | null;
  children: (position: Fix) => ReactNode;
}

/** Renders `children` once the user's position is known, and until then says what is missing. */
export function PositionGate({ position, children }: Props) {
  const isPermissionMissing = useLocationPermission((permission) => permission?.isGranted === false);
  if (position) return children(position);
  if (!isPermissionMissing) return <LoadingState message="Finding your position. Open sky helps." />;
  return (
    <EmptyState
      icon="location"
      title="Location is off"
      message="Packhorn needs your position to point the way."
      action={{ label: 'Allow location', onPress: requestLocationPermission }}
    />
  );
}
