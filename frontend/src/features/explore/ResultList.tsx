import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { countFilters, NO_FILTERS } from '@packhorn/domain/explore/filters';
import { hasResultIn, NEAREST_RESULT_COUNT } from '@packhorn/domain/explore/place-view';
import {
  formatRunDate,
  listResultRows,
  type ResultRow,
  USUAL_HEADING,
} from '@packhorn/domain/explore/result-rows';
import { type ExploreResult, findNearest } from '@packhorn/domain/explore/results';
import { containsPosition } from '@packhorn/domain/geo/bounds';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { palette, space } from '@/theme';
import { AddKennelRows } from './AddKennelRows';
import { ResultCard } from './ResultCard';
import type { Explore } from './use-explore';

function Row({ row, explore: { mode, now } }: { row: ResultRow; explore: Explore }) {
  if (!('heading' in row)) return <ResultCard result={row} mode={mode} now={now} />;
  const isUsual = row.heading === USUAL_HEADING;
  return (
    <View style={isUsual ? styles.section : styles.dayHeading}>
      <Text role="heading" variant="label" color="textStrong">
        {isUsual ? 'Maybe: usually run on these days' : formatRunDate(row.heading, now)}
      </Text>
      {isUsual && <Text variant="caption">No run is posted. Check with the kennel before you go.</Text>}
    </View>
  );
}

/** Fills the list when the map shows nothing. */
function NearestResults({ explore }: { explore: Explore }) {
  const { results, viewport, filters, mode } = explore;
  const nearest = new Set(viewport && findNearest(results, viewport.center, NEAREST_RESULT_COUNT));
  const hasFilters = countFilters(filters) > 0;
  const cause = hasFilters ? 'Nothing here matches your filters.' : `No ${mode} on this part of the map.`;
  return (
    <View style={styles.nearest}>
      <Text color="textMuted">{nearest.size > 0 ? `${cause} The nearest:` : cause}</Text>
      {listResultRows(
        results.filter((result) => nearest.has(result)),
        mode,
      ).map((row) => (
        <Row key={row.id} row={row} explore={explore} />
      ))}
      {hasFilters && (
        <Button variant="secondary" label="Clear filters" onPress={() => explore.updateFilters(NO_FILTERS)} />
      )}
    </View>
  );
}

function EmptyPlaceNote({ explore: { place, viewport, results, filters, mode } }: { explore: Explore }) {
  if (!place || !viewport || !containsPosition(viewport.bounds, place) || hasResultIn(place, results))
    return null;
  const cause = countFilters(filters) > 0 ? 'Nothing matches' : `No ${mode}`;
  return <Text color="textMuted">{`${cause} in ${place.name}. The nearest:`}</Text>;
}

export function ResultList({ explore, results }: { explore: Explore; results: ExploreResult[] }) {
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const rows = useMemo(() => listResultRows(results, explore.mode), [results, explore.mode]);
  const firstResultId = results[0]?.id;
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [firstResultId, explore.filters],
  );

  return (
    <BottomSheetFlatList
      ref={listRef}
      testID="results"
      data={rows}
      keyExtractor={(row: ResultRow) => row.id}
      renderItem={({ item }: { item: ResultRow }) => <Row row={item} explore={explore} />}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={rows.length > 0 ? <EmptyPlaceNote explore={explore} /> : null}
      ListEmptyComponent={<NearestResults explore={explore} />}
      ListFooterComponent={
        <View style={[styles.section, styles.footer]}>
          {explore.mode === 'runs' && (
            <Text variant="caption">Pins and distances are approximate. Open a run for its exact start.</Text>
          )}
          <AddKennelRows />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
    backgroundColor: palette.card,
  },
  nearest: { gap: space.sm },
  dayHeading: { paddingTop: space.xs },
  section: {
    gap: 2,
    marginTop: space.sm,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  footer: { gap: space.sm },
});
