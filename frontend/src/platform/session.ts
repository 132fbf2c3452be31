import { type Auth, onIdTokenChanged } from 'firebase/auth';
import { createContext, use } from 'react';
import { create } from 'zustand';

interface Session {
  /** False until the stored sign-in has been read. */
  isRestored: boolean;
  userId: string | null;
  email: string | null;
  isEmailVerified: boolean;
}

export const useSession = create<Session>(() => ({
  isRestored: false,
  userId: null,
  email: null,
  isEmailVerified: false,
}));

export function watchSession(auth: Auth): void {
  onIdTokenChanged(auth, (user) =>
    useSession.setState({
      isRestored: true,
      userId: user?.uid ?? null,
      email: user?.email ?? null,
      isEmailVerified: user?.emailVerified ?? false,
    }),
  );
}

export const UserIdContext = createContext<string | null>(null);

/** The signed-in user's id. Public screens read the nullable `useSession` instead. */
export function useUserId(): string {
  const userId = use(UserIdContext);
  if (!userId) throw new Error('useUserId requires a signed-in user.');
  return userId;
}
