import type { Position } from '@packhorn/domain/geo/position';
import { getCompassPoint } from '@packhorn/domain/pack/direction';
import { isRepeatedMark } from '@packhorn/domain/marks/dropping';
import { EMPTY_ANNOTATION, MARK_LIMIT_MESSAGE, type MarkAnnotation } from '@packhorn/domain/marks/mark';
import { listActiveSymbols, moveSymbolsToFront } from '@packhorn/domain/symbols/legend';
import type { MarkSymbol } from '@packhorn/domain/symbols/symbol';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { getNow } from '@/platform/clock';
import { requestLocationPermission, useLocationPermission } from '@/platform/location/permission';
import { useUserId } from '@/platform/session';
import { SymbolTiles } from '../symbols/SymbolTiles';
import type { TrailView } from '../trail/use-visible-trail';
import { AnnotationFields, confirmDiscardNote } from './AnnotationFields';
import { useFirstLiveFix } from './live-fix';
import { addRecentSymbolId, readRecentSymbolIds } from './recent-symbols';
import type { MarkActions } from './use-mark-actions';

function NoFixBanner() {
  const isDenied = useLocationPermission((permission) => permission?.isGranted === false);
  if (!isDenied)
    return (
      <Banner
        icon="locate"
        title="No GPS fix"
        message="Wait a moment under open sky, or pick the spot on the map."
      />
    );
  return (
    <Banner
      icon="location"
      title="No GPS fix"
      message="Location is off for Packhorn."
      action={{ label: 'Allow', onPress: requestLocationPermission }}
    />
  );
}

function describeAnnotation({ note, bearingDeg }: MarkAnnotation): string {
  return [note.trim(), bearingDeg !== null && `Points ${getCompassPoint(bearingDeg).name}`]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  kennelId: string;
  trail: TrailView;
  actions: MarkActions;
  fix: Fix | null;
  /** A position picked on the map. Without one, the mark goes where the user was when the sheet opened. */
  pickedPosition: Position | null;
  onPickPosition: () => void;
  onClose: () => void;
}

export function DropMarkSheet({
  kennelId,
  trail,
  actions,
  fix,
  pickedPosition,
  onPickPosition,
  onClose,
}: Props) {
  const userId = useUserId();
  const firstFix = useFirstLiveFix(fix);
  const [recentSymbolIds] = useState(() => readRecentSymbolIds(userId, kennelId));
  const [annotation, setAnnotation] = useState(EMPTY_ANNOTATION);
  const [isAnnotating, setIsAnnotating] = useState(false);
  const position = pickedPosition ?? firstFix;
  const annotationText = describeAnnotation(annotation);
  const isAtLimit = trail.remainingMarkCount === 0;

  function dropSymbol(symbol: MarkSymbol): void {
    if (!position) return;
    const isPlainDrop = !pickedPosition && annotationText === '';
    if (
      isPlainDrop &&
      isRepeatedMark({ ...position, userId, typeId: symbol.id, at: getNow() }, trail.marks)
    ) {
      showToast(`${symbol.label} is already marked here`);
    } else {
      actions.dropMark(symbol, position, annotation);
    }
    addRecentSymbolId(userId, kennelId, symbol.id);
    onClose();
  }

  async function leaveSheet(onLeave: () => void): Promise<void> {
    if (annotation.note.trim() === '' || (await confirmDiscardNote())) onLeave();
  }

  const footer = isAnnotating ? (
    <Button label="Choose the symbol" onPress={() => setIsAnnotating(false)} />
  ) : (
    <ChipRow>
      <Chip
        icon="create"
        label={annotationText || 'Note or direction'}
        onPress={() => setIsAnnotating(true)}
      />
      {!pickedPosition && (
        <Chip icon="map" label="Pick on the map" onPress={() => leaveSheet(onPickPosition)} />
      )}
    </ChipRow>
  );
  return (
    <Sheet
      title={actions.isHare ? 'Lay an official mark' : 'Drop a mark'}
      onClose={() => leaveSheet(onClose)}
      footer={footer}
    >
      {isAnnotating ? (
        <AnnotationFields value={annotation} onChange={setAnnotation} />
      ) : (
        <>
          {isAtLimit && (
            <Banner icon="alert-circle" title="No room for more marks" message={MARK_LIMIT_MESSAGE} />
          )}
          {!position && <NoFixBanner />}
          <SymbolTiles
            symbols={moveSymbolsToFront(listActiveSymbols(trail.symbols), recentSymbolIds)}
            isOfficial={actions.isHare}
            disabled={!position || isAtLimit}
            onPress={dropSymbol}
          />
        </>
      )}
    </Sheet>
  );
}
