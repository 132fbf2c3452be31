import { formatPlace, type Place } from '@packhorn/domain/places/place';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LoadingState } from '@/components/ui/EmptyState';
import { useSession } from '@/platform/session';
import { palette } from '@/theme';
import { buildExploreScene } from './explore-scene';
import { ExploreMap } from './ExploreMap';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { ResultsSheet } from './ResultsSheet';
import { SearchBar } from './SearchBar';
import { SuggestionList, type SuggestionListHandle } from './SuggestionList';
import { useDirectory } from './use-directory';
import { useExplore } from './use-explore';

/** The part of the window that the results take while the map is shown. */
const RESULTS_HEIGHT_FRACTION = 0.32;

/** The text being typed, or null while the search box is closed. Android's back button closes it. */
function useSearchText() {
  const [text, setText] = useState<string | null>(null);
  const isOpen = text !== null;
  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    setText(null);
  }, []);
  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSearch();
        return true;
      });
      return () => subscription.remove();
    }, [isOpen, closeSearch]),
  );
  return { text, setText, closeSearch };
}

function ExploreContent({ isTab }: { isTab: boolean }) {
  const directory = useDirectory();
  const explore = useExplore(directory.data);
  const { text, setText, closeSearch } = useSearchText();
  const [selectedPinId, setSelectedPinId] = useState<string | null>(null);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const suggestionListRef = useRef<SuggestionListHandle>(null);
  const resultsHeight = Math.round(useWindowDimensions().height * RESULTS_HEIGHT_FRACTION);

  const { results, mode, viewport } = explore;
  const scene = useMemo(
    () => viewport && buildExploreScene(results, mode, viewport),
    [results, mode, viewport],
  );
  const selectedResults = scene?.pins.find(({ id }) => id === selectedPinId)?.cluster.members;

  function changeText(nextText: string): void {
    if (nextText === '' && explore.place) explore.setPlace(null);
    if (nextText !== '' || text !== null) setText(nextText);
  }

  function selectPlace(place: Place): void {
    closeSearch();
    setSelectedPinId(null);
    explore.setPlace(place);
  }

  const displayedText = text ?? (explore.place ? formatPlace(explore.place) : '');
  const openFilterSheet = () => setIsFilterSheetOpen(true);
  return (
    <>
      <SearchBar
        text={displayedText}
        isOpen={text !== null}
        hasBackButton={!isTab}
        filters={explore.filters}
        onChangeText={changeText}
        onSubmit={() => suggestionListRef.current?.openFirstSuggestion()}
        onOpen={() => setText(displayedText)}
        onClose={closeSearch}
        onOpenFilters={openFilterSheet}
      />
      <View style={styles.body}>
        <View aria-hidden={text !== null} style={[styles.body, { marginBottom: resultsHeight }]}>
          <FilterChips explore={explore} onOpenFilters={openFilterSheet} />
          <ExploreMap
            explore={explore}
            pins={scene?.pins ?? []}
            selectedPinId={selectedPinId}
            onSelectPin={setSelectedPinId}
          />
        </View>
        {text === null ? (
          <ResultsSheet
            directory={directory}
            explore={explore}
            visibleResults={scene?.visibleResults}
            selectedResults={selectedResults}
            restingHeight={resultsHeight}
            onClearSelection={() => setSelectedPinId(null)}
          />
        ) : (
          <SuggestionList
            ref={suggestionListRef}
            query={text}
            entries={directory.data}
            onSelectPlace={selectPlace}
          />
        )}
      </View>
      {isFilterSheetOpen && (
        <FilterSheet
          explore={explore}
          visibleResults={scene?.visibleResults ?? []}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </>
  );
}

export function ExploreScreen({ isTab }: { isTab: boolean }) {
  // The saved view belongs to a user, so it cannot be read before the session is known.
  const isUserKnown = useSession(({ isRestored, userId }) => isRestored || userId !== null);
  // Not a `Screen`: its keyboard avoidance would shrink the map just when a chosen place is fitted into it.
  return (
    <SafeAreaView edges={isTab ? ['top', 'left', 'right'] : undefined} style={styles.page}>
      {isUserKnown ? <ExploreContent isTab={isTab} /> : <LoadingState message="Starting Packhorn…" />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1, overflow: 'hidden' },
});
