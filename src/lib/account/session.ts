import { createContext, use } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import { createStoredValue } from '@/src/lib/device/storedValue';
import { subscribeToAuthUser } from '@/src/lib/firebase/auth';

interface Session {
  /** Undefined until the session is known, null when signed out. */
  userId: string | null | undefined;
  /** Whether the user signed in during this launch, so that the device may not have their profile yet. */
  isNewSignIn: boolean;
  /** True from the user's own sign-out until the next sign-in. False when the server ended the session. */
  isSignOutRequested: boolean;
}

const storedUserId = createStoredValue('offshoot/session', 1, z.string());

export const useSession = create<Session>(() => ({
  userId: undefined,
  isNewSignIn: false,
  isSignOutRequested: false,
}));

/** Returns the function that stops following the session. */
export function watchSession(): () => void {
  // Firebase Auth reports a restored user only after a request, which takes up to 60 s on a bad connection.
  void storedUserId.read().then((userId) => {
    if (userId && useSession.getState().userId === undefined) useSession.setState({ userId });
  });
  return subscribeToAuthUser((userId) => {
    useSession.setState((previous) => ({
      userId,
      isNewSignIn: previous.userId === null,
      isSignOutRequested: userId === null && previous.isSignOutRequested,
    }));
    void storedUserId.write(userId);
  });
}

export const UserIdContext = createContext<string | null>(null);

export function useUserId(): string {
  const userId = use(UserIdContext);
  if (!userId) throw new Error('useUserId requires an AccountScope');
  return userId;
}
