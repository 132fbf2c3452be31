import { POSITION_STALE_AFTER_MS } from '@packhorn/domain/constants';
import type { Position } from '@packhorn/domain/geo/position';
import type { PackEntry } from '@packhorn/domain/pack/pack-list';
import { findNearestHasher } from '@packhorn/domain/pack/radar';
import type { Run } from '@packhorn/domain/runs/run';
import { formatAge } from '@packhorn/domain/time/format';
import { useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { OwnAlertNotice } from '../lost/OwnAlertNotice';
import { useLastMark } from '../marks/use-last-mark';
import { ConnectionNotice } from '../pack/ConnectionNotice';
import { PositionGate } from '../pack/PositionGate';
import { useLivePack } from '../pack/use-live-pack';
import { CompassGuide, type CompassTarget } from './CompassGuide';

const TARGET_OPTIONS = [
  { value: 'start', label: 'Start' },
  { value: 'mark', label: 'Last mark' },
  { value: 'nearest', label: 'Nearest' },
] as const;

const MISSING_TARGET_TEXTS = {
  start: { title: 'No start yet', message: "This run's start hasn't been announced." },
  mark: { title: 'No mark yet', message: 'This phone knows of no mark on this trail. Try the start.' },
  nearest: {
    title: 'Nobody to point to',
    message: 'This phone knows of nobody else on trail. Try the start.',
  },
  runner: {
    title: 'No position for them',
    message: "They aren't on the map any more. If they were lost, they've been found.",
  },
};
type TargetKind = keyof typeof MISSING_TARGET_TEXTS;

function createHasherTarget(entry: PackEntry | null | undefined, now: number): CompassTarget | null {
  if (!entry?.position) return null;
  const { position, hashName } = entry;
  const ageMs = now - position.t;
  return {
    position,
    description: ageMs > POSITION_STALE_AFTER_MS ? `where ${hashName} was ${formatAge(ageMs)} ago` : hashName,
  };
}

interface Props {
  run: Run;
  /** Guides to this person instead of offering the choice of targets. */
  runnerId?: string;
}

export function CompassScreen({ run, runnerId }: Props) {
  const pack = useLivePack(run);
  const lastMark = useLastMark(run);
  const [chosenKind, setChosenKind] = useState<TargetKind>('start');
  const kind = runnerId ? 'runner' : chosenKind;

  function findTarget(origin: Position): CompassTarget | null {
    switch (kind) {
      case 'start':
        return run.start && { position: run.start, description: 'the start' };
      case 'mark':
        return lastMark && { position: lastMark.position, description: `the last mark: ${lastMark.label}` };
      case 'nearest':
        return createHasherTarget(findNearestHasher(origin, pack.others), pack.now);
      case 'runner':
        return createHasherTarget(
          pack.others.find((entry) => entry.userId === runnerId),
          pack.now,
        );
    }
  }

  const footer = !runnerId && (
    <Segments<TargetKind> options={TARGET_OPTIONS} value={kind} onChange={setChosenKind} />
  );
  return (
    <Screen title="Compass" footer={footer}>
      <OwnAlertNotice ownAlert={pack.ownAlert} />
      {(kind === 'nearest' || kind === 'runner') && <ConnectionNotice pack={pack} />}
      <PositionGate position={pack.ownPosition}>
        {(origin) => {
          const target = findTarget(origin);
          return target ? (
            <CompassGuide origin={origin} target={target} now={pack.now} />
          ) : (
            <EmptyState icon="compass" {...MISSING_TARGET_TEXTS[kind]} />
          );
        }}
      </PositionGate>
    </Screen>
  );
}
