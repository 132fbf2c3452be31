import type { Song } from '@packhorn/domain/songs/song';
import { useKeepAwake } from 'expo-keep-awake';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { useProfiles } from '../people/use-profiles';

function LeadLabel({ leaderId }: { leaderId: string }) {
  const leader = useProfiles([leaderId]).get(leaderId);
  return (
    <Text role="status" variant="label" color="good">
      {leader ? `Now singing · led by ${leader.hashName}` : 'Now singing'}
    </Text>
  );
}

/** `leaderId` is set while the song is being led. */
export function Lyrics({ song, leaderId }: { song: Song; leaderId: string | undefined }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <ScrollView testID="lyrics" tabIndex={0} contentContainerStyle={styles.content}>
      {leaderId !== undefined && <LeadLabel leaderId={leaderId} />}
      <Text role="heading" variant="tabTitle" color="actionText" style={styles.title}>
        {song.title}
      </Text>
      {song.lyrics.split('\n').map((line, index) => (
        <Text key={index} color="textStrong" style={styles.line}>
          {line}
        </Text>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The gap tells a new line from a wrapped one.
  content: { gap: space.sm, padding: space.gutter },
  title: { marginBottom: space.sm },
  line: { minHeight: space.lg, fontSize: 24, lineHeight: 28, fontWeight: '600' },
});
