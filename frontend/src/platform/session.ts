import { type Auth, onIdTokenChanged } from 'firebase/auth';
import { createContext, use } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { createStoredValue } from './storage/stored-value';

const accountSchema = z.object({
  userId: z.string().nullable(),
  email: z.string().nullable(),
  isEmailVerified: z.boolean(),
});
const SIGNED_OUT = { userId: null, email: null, isEmailVerified: false };

interface Session extends z.infer<typeof accountSchema> {
  /** False until Firebase has confirmed the stored sign-in. */
  isRestored: boolean;
}

export const useSession = create<Session>(() => ({ ...SIGNED_OUT, isRestored: false }));

export function watchSession(auth: Auth): void {
  // Firebase reports the stored user only after a request, which takes up to a minute on a weak signal.
  const lastAccount = createStoredValue('session', accountSchema, SIGNED_OUT);
  useSession.setState(lastAccount.get());

  onIdTokenChanged(auth, (user) => {
    const account = user
      ? { userId: user.uid, email: user.email, isEmailVerified: user.emailVerified }
      : SIGNED_OUT;
    lastAccount.set(account);
    useSession.setState({ ...account, isRestored: true });
  });
}

export const UserIdContext = createContext<string | null>(null);

/** The signed-in user's id. Public screens read the nullable `useSession` instead. */
export function useUserId(): string {
  const userId = use(UserIdContext);
  if (!userId) throw new Error('useUserId requires a signed-in user.');
  return userId;
}
