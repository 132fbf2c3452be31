import { formatDirection, getDirection } from '@packhorn/domain/pack/direction';
import { isStillOut, type PackEntry, type PackStatus } from '@packhorn/domain/pack/pack-list';
import { canControlRun, getRunControl } from '@packhorn/domain/pack/run-control';
import type { Run } from '@packhorn/domain/runs/run';
import type { DistanceUnit } from '@packhorn/domain/text/distance';
import { formatAge } from '@packhorn/domain/time/format';
import { memo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { type PaletteColor, space } from '@/theme';
import { useMembership } from '../memberships/use-memberships';
import { PersonRow } from '../people/PersonRow';
import { useDistanceUnit } from '../people/use-profiles';
import { ConnectionNotice } from './ConnectionNotice';
import { describeEntry } from './entry-text';
import { showRunnerOnMap } from './pack-routes';
import { RunControlButton } from './RunControlButton';
import { type LivePack, useLivePack } from './use-live-pack';

// Moving and standing share a section, so that rows do not jump at every check.
const SECTIONS: { key: string; color: PaletteColor; statuses: PackStatus[] }[] = [
  { key: 'Lost', color: 'dangerText', statuses: ['lost'] },
  { key: 'Not heard from', color: 'caution', statuses: ['stale'] },
  { key: 'On trail', color: 'good', statuses: ['out', 'standing'] },
  { key: 'In', color: 'textMuted', statuses: ['in'] },
  { key: 'Not on the map', color: 'textMuted', statuses: ['untracked'] },
];

// `localeCompare` calls into the platform on Hermes, which is too slow for 500 rows every second.
const compareNames = (a: PackEntry, b: PackEntry) =>
  a.hashName.toLowerCase() < b.hashName.toLowerCase() ? -1 : 1;

function groupIntoSections(entries: PackEntry[]) {
  return SECTIONS.map((section) => ({
    ...section,
    data: entries.filter(({ status }) => section.statuses.includes(status)).sort(compareNames),
  })).filter(({ data }) => data.length > 0);
}

/** Also given for those who are in, because tracking can stop out on trail. */
function describeLastPosition(entry: PackEntry, run: Run, now: number, unit: DistanceUnit): string | null {
  if (!entry.position) return null;
  const isFresh = entry.status === 'out' || entry.status === 'standing';
  return [
    run.start && `${formatDirection(getDirection(run.start, entry.position), unit)} of the start`,
    !isFresh && `${formatAge(now - entry.position.t)} ago`,
  ]
    .filter(Boolean)
    .join(', ');
}

interface RowProps {
  runId: string;
  userId: string;
  hashName: string;
  subtitle: string;
  isOnMap: boolean;
}

const PackRow = memo(function PackRow({ runId, isOnMap, ...person }: RowProps) {
  return (
    <PersonRow
      {...person}
      testID={`pack-row-${person.userId}`}
      onPress={isOnMap ? () => showRunnerOnMap(runId, person.userId) : undefined}
    />
  );
});

function PackSections({ run, pack }: { run: Run; pack: LivePack }) {
  const unit = useDistanceUnit();
  const { entries } = pack;
  const getSubtitle = (entry: PackEntry) =>
    [
      describeEntry(entry, entry.userId === pack.frontRunnerId, unit),
      describeLastPosition(entry, run, pack.now, unit),
    ]
      .filter(Boolean)
      .join('\n');

  const header = (
    <View style={styles.header}>
      <ConnectionNotice pack={pack} />
      <View style={styles.tiles}>
        <StatTile
          testID="still-out-count"
          label={pack.isRunFinished ? 'Out at the end' : 'Still out'}
          value={String(entries.filter(isStillOut).length)}
        />
        <StatTile label="In" value={String(entries.filter(({ status }) => status === 'in').length)} />
      </View>
    </View>
  );
  return (
    <SectionList
      sections={groupIntoSections(entries)}
      keyExtractor={(entry) => entry.userId}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="people"
          title="Nobody here yet"
          message="Hashers appear when they start tracking or are checked in."
        />
      }
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="label" color={section.color}>
          {`${section.key} · ${section.data.length}`}
        </Text>
      )}
      renderItem={({ item: entry }) => (
        <PackRow
          runId={run.id}
          userId={entry.userId}
          hashName={entry.hashName}
          subtitle={getSubtitle(entry)}
          isOnMap={entry.status !== 'untracked'}
        />
      )}
    />
  );
}

export function PackListScreen({ run }: { run: Run }) {
  const pack = useLivePack(run);
  const membership = useMembership(run.kennelId);
  const control = canControlRun(run, pack.ownUserId, membership) ? getRunControl(run, pack.now) : null;
  const footer = control && (
    <RunControlButton
      runId={run.id}
      control={control}
      stillOutCount={pack.entries.filter(isStillOut).length}
    />
  );
  return (
    <Screen title="The pack" isScrollable={false} footer={footer}>
      {pack.isInPack ? (
        <RemoteView remote={pack.remote} subject="the pack">
          {() => <PackSections run={run} pack={pack} />}
        </RemoteView>
      ) : (
        <EmptyState
          icon="people"
          title="You're not in this pack yet"
          message="Start tracking on the map to join it and see who is out."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.gutter, paddingTop: 0 },
  header: { gap: space.sm, marginBottom: space.xs },
  tiles: { flexDirection: 'row', gap: space.sm },
});
