import type { ProfileFormValues } from '@packhorn/domain/users/user';
import { useState } from 'react';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/components/ui/TopBar';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useUserId } from '@/platform/session';
import { ProfileForm } from '../people/ProfileForm';
import { updateProfile } from '../people/save-profile';
import { useOwnProfile } from '../people/use-profiles';

export function EditProfileScreen() {
  const userId = useUserId();
  const profile = useOwnProfile().data;
  const [isDirty, setIsDirty] = useState(false);
  const disableDiscardGuard = useDiscardGuard(isDirty);

  async function saveProfile(values: ProfileFormValues): Promise<void> {
    await updateProfile(userId, values);
    disableDiscardGuard();
    goBack();
  }

  return (
    <Screen title="Edit profile">
      {profile && (
        <ProfileForm
          initialValues={profile}
          submitLabel="Save"
          onSubmit={saveProfile}
          onDirtyChange={setIsDirty}
        />
      )}
    </Screen>
  );
}
