import { inMemoryPersistence } from 'firebase/auth';
import { TvPage } from '@/features/tv/TvPage';
import { createFirebaseClient } from '@/platform/firebase/create-client';
import { requireSettings } from '@/platform/require-settings';

const { EXPO_PUBLIC_FIREBASE_API_KEY: apiKey, EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId } = requireSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});
// The session must not outlive the page on a pub's shared screen.
const firebase = createFirebaseClient({ apiKey, projectId }, inMemoryPersistence);

export default function ProductionTvPage({ token }: { token: string }) {
  return <TvPage token={token} firebase={firebase} />;
}
