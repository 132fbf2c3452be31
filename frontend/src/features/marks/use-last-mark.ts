import type { Position } from '@packhorn/domain/geo/position';
import { findLastMark } from '@packhorn/domain/marks/guidance';
import type { Run } from '@packhorn/domain/runs/run';
import { useMemo } from 'react';
import { useVisibleTrail } from '../trail/use-visible-trail';
import { useVisitTimes } from './mark-visits';

/** The mark that the lost compass points to. It works from what is on the phone. */
export function useLastMark(run: Run): { position: Position; label: string } | null {
  const { groups } = useVisibleTrail(run);
  const visitTimes = useVisitTimes(run.id);
  return useMemo(() => {
    const group = findLastMark(groups, visitTimes);
    return group && { position: { lat: group.anchor.lat, lng: group.anchor.lng }, label: group.symbol.label };
  }, [groups, visitTimes]);
}
