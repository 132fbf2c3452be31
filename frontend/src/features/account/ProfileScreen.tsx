import type { DistanceUnit } from '@packhorn/domain/text/distance';
import type { Profile } from '@packhorn/domain/users/user';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { getServices } from '@/platform/services';
import { useSession, useUserId } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { radii, space } from '@/theme';
import { useKennel } from '../kennels/use-kennels';
import { RefusedRecordsBanner } from '../outbox/RefusedRecordsBanner';
import { useDistanceUnit, useOwnProfile } from '../people/use-profiles';
import { signOutUser } from '../sign-in/sign-out';
import { VerifyEmailCard } from '../sign-in/VerifyEmailCard';
import { openExternalUrl } from './open-external-url';
import { saveDistanceUnit, useBlockedUserIds } from './user-settings';

const AVATAR_SIZE = 72;
const UNIT_OPTIONS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
] as const;

function ProfileCard({ profile }: { profile: Profile }) {
  const email = useSession((session) => session.email);
  const homeKennel = useKennel(profile.homeKennelId).data;
  return (
    <Card testID="profile-card" style={styles.profileCard}>
      <Avatar userId={profile.id} name={profile.hashName} size={AVATAR_SIZE} />
      <View style={styles.profileTexts}>
        <Text variant="smallFigure">{profile.hashName}</Text>
        <Text>{profile.homeKennelId === null ? 'No home kennel' : homeKennel?.name}</Text>
        <Text variant="caption" numberOfLines={1}>
          {email}
        </Text>
      </View>
    </Card>
  );
}

export function ProfileScreen() {
  const userId = useUserId();
  const profile = useOwnProfile().data;
  const distanceUnit = useDistanceUnit();
  const blockedCount = useBlockedUserIds().length;
  const { contactEmail } = getServices().settings;
  const changeUnit = useAction((unit: DistanceUnit) => saveDistanceUnit(userId, unit));
  const signOut = useAction(() => signOutUser(userId));

  const editButton = <Button variant="link" label="Edit" onPress={() => router.push('/account/edit')} />;
  return (
    <Screen title="Profile" isTab action={editButton}>
      {profile && <ProfileCard profile={profile} />}
      <RefusedRecordsBanner />
      <VerifyEmailCard />
      <Text variant="label">Distances</Text>
      <Segments options={UNIT_OPTIONS} value={distanceUnit} onChange={changeUnit.run} />
      <ErrorText message={changeUnit.errorMessage} />
      <Card>
        <MenuRow
          icon="location"
          title="Who sees your position"
          onPress={() => router.push('/account/privacy')}
        />
        <MenuRow
          icon="ban"
          title="Blocked people"
          subtitle={blockedCount > 0 ? `${blockedCount} blocked` : undefined}
          onPress={() => router.push('/account/blocked')}
        />
        <MenuRow
          icon="mail"
          title="Contact us"
          subtitle={contactEmail}
          onPress={() => openExternalUrl(`mailto:${contactEmail}`)}
        />
        <MenuRow icon="ribbon" title="Data credits" onPress={() => router.push('/account/credits')} />
      </Card>
      <ErrorText message={signOut.errorMessage} />
      <Button variant="neutral" label="Sign out" isPending={signOut.isPending} onPress={signOut.run} />
      <Button variant="delete" label="Delete account" onPress={() => router.push('/account/delete')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  profileCard: { flexDirection: 'row', alignItems: 'center', gap: space.lg, borderRadius: radii.hero },
  profileTexts: { flex: 1, gap: 2 },
});
