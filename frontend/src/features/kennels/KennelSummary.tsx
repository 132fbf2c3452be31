import type { DirectoryEntry } from '@packhorn/domain/directory/entry';
import type { Position } from '@packhorn/domain/geo/position';
import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { formatSchedule } from '@packhorn/domain/kennels/schedule';
import { formatFee } from '@packhorn/domain/money/currency';
import { formatLocation } from '@packhorn/domain/places/place';
import { formatCount } from '@packhorn/domain/text/count';
import { formatAge } from '@packhorn/domain/time/format';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SceneMap } from '@/components/map/SceneMap';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import { radii, space } from '@/theme';
import { createKennelLayer, KENNEL_ZOOM } from './kennel-layer';

const MAP_HEIGHT = 140;

function KennelMap({ lat, lng }: Position) {
  const camera = useMemo(() => ({ center: { lat, lng }, zoom: KENNEL_ZOOM }), [lat, lng]);
  return (
    <SceneMap
      layers={[createKennelLayer(camera.center)]}
      camera={camera}
      isInteractive={false}
      style={styles.map}
    />
  );
}

interface Props {
  /** A kennel document, or the part of it that the directory holds. */
  kennel: Omit<DirectoryEntry, 'lastRunAt' | 'runs'> & Partial<Kennel>;
  lastRunAt: number | null;
}

export function KennelSummary({ kennel, lastRunAt }: Props) {
  const now = useNow();
  const { shortName, foundedYear, feeMinor = null, currency, followerCount, description = '' } = kennel;
  const eyebrow = [shortName, foundedYear && `Since ${foundedYear}`].filter(Boolean).join(' · ');
  const schedule = formatSchedule(kennel.schedule);
  return (
    <>
      <KennelMap lat={kennel.lat} lng={kennel.lng} />
      <View style={styles.names}>
        {eyebrow !== '' && (
          <Text variant="label" color="actionText">
            {eyebrow}
          </Text>
        )}
        <Text role="heading" variant="tabTitle">
          {kennel.name}
        </Text>
        <Text color="textMuted">{formatLocation(kennel)}</Text>
      </View>
      <ChipRow>
        {schedule !== '' && <Chip icon="repeat" label={schedule} />}
        {feeMinor !== null && currency !== undefined && (
          <Chip icon="cash" label={formatFee(feeMinor, currency)} />
        )}
        {lastRunAt !== null && <Chip icon="footsteps" label={`Last ran ${formatAge(now - lastRunAt)} ago`} />}
        {followerCount !== undefined && <Chip icon="people" label={formatCount(followerCount, 'follower')} />}
        {kennel.welcomesWalkers && <Chip icon="walk" label="Walkers welcome" />}
        {kennel.welcomesDogs && <Chip icon="paw" label="Dogs welcome" />}
      </ChipRow>
      {description !== '' && <Text selectable>{description}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: radii.hero },
  names: { gap: space.xs },
});
