import { formatDistance } from '@packhorn/domain/text/distance';
import { decodeSegments } from '@packhorn/domain/trail/segment-codec';
import { getSegmentsLengthM, type MapLine } from '@packhorn/domain/trail/trail-line';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { palette, radii, sizes } from '@/theme';
import { useDistanceUnit } from '../people/use-profiles';
import { CHALK_COLOR_VALUES } from '../symbols/chalk-colors';
import { ChalkPath } from '../symbols/ChalkPath';

const SAMPLE_PATH = 'M22 72C60 78 34 26 78 28';

interface Props extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  line: MapLine;
  /** Follows the length. */
  detail: string | undefined;
}

export function LineRow({ line, detail, ...props }: Props) {
  const unit = useDistanceUnit();
  const lengthM = useMemo(() => getSegmentsLengthM(decodeSegments(line.path)), [line.path]);
  const swatch = (
    <View aria-hidden style={styles.swatch}>
      <ChalkPath pathData={SAMPLE_PATH} color={CHALK_COLOR_VALUES[line.color]} size={sizes.tile} />
    </View>
  );
  const subtitle = [formatDistance(lengthM, unit), detail].filter(Boolean).join(' · ');
  return <ListRow {...props} testID="trail-line" title={line.name} subtitle={subtitle} leading={swatch} />;
}

const styles = StyleSheet.create({
  swatch: { borderRadius: radii.standard, backgroundColor: palette.inset },
});
