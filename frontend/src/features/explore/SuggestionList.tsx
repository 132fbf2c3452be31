import type { DirectoryEntry } from '@packhorn/domain/directory/entry';
import { listSuggestions, type Suggestion } from '@packhorn/domain/explore/suggestions';
import type { Place } from '@packhorn/domain/places/place';
import { router } from 'expo-router';
import { type Ref, useDeferredValue, useEffect, useImperativeHandle, useMemo } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { palette, space } from '@/theme';
import { AddKennelRows } from './AddKennelRows';
import { getKennelIndex, useGazetteer } from './search-indexes';
import { GazetteerNote, getPlaceRowKey, KennelRow, PlaceRow } from './suggestion-rows';

export interface SuggestionListHandle {
  openFirstSuggestion(): void;
}

interface Props {
  ref: Ref<SuggestionListHandle>;
  query: string;
  entries: DirectoryEntry[] | undefined;
  onSelectPlace: (place: Place) => void;
}

export function SuggestionList({ ref, query, entries, onSelectPlace }: Props) {
  const { gazetteer } = useGazetteer();
  // Builds the index while the keyboard opens, and not on the first keystroke.
  useEffect(() => void getKennelIndex(entries ?? []), [entries]);
  const deferredQuery = useDeferredValue(query.trim(), '');
  const suggestions = useMemo(
    () => (deferredQuery ? listSuggestions(getKennelIndex(entries ?? []), gazetteer, deferredQuery) : []),
    [entries, gazetteer, deferredQuery],
  );
  const hasNoMatch = deferredQuery !== '' && gazetteer !== undefined && suggestions.length === 0;

  function openSuggestion(suggestion: Suggestion): void {
    if (suggestion.kind === 'place') return onSelectPlace(suggestion.place);
    Keyboard.dismiss();
    router.push(`/kennel/${suggestion.kennel.id}`);
  }

  useImperativeHandle(ref, () => ({
    openFirstSuggestion() {
      // The rendered suggestions may lag behind the query.
      const [suggestion] = gazetteer ? listSuggestions(getKennelIndex(entries ?? []), gazetteer, query) : [];
      if (suggestion) openSuggestion(suggestion);
    },
  }));

  return (
    <ScrollView
      style={styles.overlay}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
    >
      {query.trim() === '' && (
        <Text color="textMuted">
          {'Where are you hashing next? Try "Bangkok", "Portland, OR" or a kennel\'s name.'}
        </Text>
      )}
      {suggestions.map((suggestion) =>
        suggestion.kind === 'place' ? (
          <PlaceRow
            key={getPlaceRowKey(suggestion.place)}
            place={suggestion.place}
            onPress={() => openSuggestion(suggestion)}
          />
        ) : (
          <KennelRow
            key={suggestion.kennel.id}
            kennel={suggestion.kennel}
            onPress={() => openSuggestion(suggestion)}
          />
        ),
      )}
      {hasNoMatch && (
        <>
          <EmptyState
            icon="search"
            title="Nothing found"
            message="Check the spelling, or try the nearest bigger town."
          />
          <AddKennelRows />
        </>
      )}
      <GazetteerNote />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, backgroundColor: palette.page },
  content: { gap: space.md, padding: space.gutter },
});
