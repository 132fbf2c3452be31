import { ACTIVE_WINDOW_DAYS } from '@packhorn/domain/directory/entry';
import { NO_FILTERS } from '@packhorn/domain/explore/filters';
import { formatCounts } from '@packhorn/domain/explore/result-rows';
import type { ExploreResult, ResultMode } from '@packhorn/domain/explore/results';
import { METRES_PER_UNIT } from '@packhorn/domain/text/distance';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/theme';
import { WeekdayChips } from '../kennels/WeekdayChips';
import { useDistanceUnit } from '../people/use-profiles';
import { DateChips, KennelChips } from './FilterChips';
import { formatWholeDistance } from './format-distance';
import type { Explore } from './use-explore';

/** In the user's unit. */
const DISTANCE_CHOICES = [10, 25, 50, 100, 250];

/** Moving one end past the other takes the other along. */
function RangeFields({ explore: { filters, updateFilters } }: { explore: Explore }) {
  const range = filters.dates;
  if (range?.kind !== 'range') return null;
  const setRange = (from: string, to: string) => updateFilters({ dates: { kind: 'range', from, to } });
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <DateTimeField
          mode="date"
          label="From"
          value={range.from}
          onChange={(from) => setRange(from, from > range.to ? from : range.to)}
        />
      </View>
      <View style={styles.fill}>
        <DateTimeField
          mode="date"
          label="To"
          value={range.to}
          onChange={(to) => setRange(to < range.from ? to : range.from, to)}
        />
      </View>
    </View>
  );
}

function DistanceField({ explore }: { explore: Explore }) {
  const unit = useDistanceUnit();
  if (!explore.origin) {
    return (
      <Field label="Distance" hint="Measured from you, or from a place that you search for.">
        <ChipRow>
          <Chip
            icon="locate"
            label={explore.isLocating ? 'Finding your position…' : 'Use my location'}
            onPress={explore.showNearMe}
          />
        </ChipRow>
      </Field>
    );
  }
  return (
    <Field label={`Distance from ${explore.place?.name ?? 'you'}`}>
      <ChipRow>
        {DISTANCE_CHOICES.map((distance) => distance * METRES_PER_UNIT[unit]).map((distanceM) => {
          const isSelected = explore.filters.maxDistanceM === distanceM;
          return (
            <Chip
              key={distanceM}
              label={formatWholeDistance(distanceM, unit)}
              isSelected={isSelected}
              onPress={() => explore.updateFilters({ maxDistanceM: isSelected ? null : distanceM })}
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}

/** Kennels that only usually run on the chosen days are counted when there is nothing else. */
function formatSubmitLabel(results: ExploreResult[], mode: ResultMode): string {
  const matchCount = results.filter(({ status }) => status !== 'usual').length;
  const hasOnlyUsualKennels = matchCount === 0 && results.length > 0;
  return `Show ${hasOnlyUsualKennels ? formatCounts(results.length, 0, 'kennels') : formatCounts(matchCount, 0, mode)}`;
}

interface Props {
  explore: Explore;
  visibleResults: ExploreResult[];
  onClose: () => void;
}

export function FilterSheet({ explore, visibleResults, onClose }: Props) {
  const footer = (
    <View style={styles.row}>
      <Button variant="neutral" label="Reset" onPress={() => explore.updateFilters(NO_FILTERS)} />
      <Button label={formatSubmitLabel(visibleResults, explore.mode)} onPress={onClose} style={styles.fill} />
    </View>
  );
  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      <Field label="When" hint="Dates are the run's own local day.">
        <ChipRow>
          <DateChips explore={explore} />
        </ChipRow>
        <RangeFields explore={explore} />
      </Field>
      <Field label="Day of the week">
        <WeekdayChips
          weekdays={explore.filters.weekdays}
          onChange={(weekdays) => explore.updateFilters({ weekdays })}
        />
      </Field>
      <DistanceField explore={explore} />
      <Field
        label="Kennels"
        hint={`Active kennels have a run posted, or ran in the last ${ACTIVE_WINDOW_DAYS} days.`}
      >
        <ChipRow>
          <KennelChips explore={explore} />
        </ChipRow>
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
});
