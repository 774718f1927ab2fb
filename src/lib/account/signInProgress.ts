import { z } from 'zod';
import { create } from 'zustand';

import { createStoredValue } from '@/src/lib/device/storedValue';
import { CODE_RULES } from '@/src/lib/model/api/account';

const codeRequestSchema = z.object({ email: z.string(), sentAt: z.number() });
const linkTargetSchema = z.object({
  pathname: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.array(z.string())])),
});
const signInProgressSchema = z.object({
  codeRequest: codeRequestSchema.nullable(),
  /** The screen that was opened while signed out. */
  linkTarget: linkTargetSchema.nullable(),
});

export type CodeRequest = z.infer<typeof codeRequestSchema>;
type SignInProgress = z.infer<typeof signInProgressSchema>;

const storedProgress = createStoredValue('offshoot/signInProgress', 1, signInProgressSchema);

export const useSignInProgress = create<SignInProgress>(() => ({ codeRequest: null, linkTarget: null }));

/** Stored while a code is outstanding, because the system can close the app while the user reads the mail. */
export function updateSignInProgress(changes: Partial<SignInProgress>): void {
  useSignInProgress.setState(changes);
  const progress = useSignInProgress.getState();
  void storedProgress.write(progress.codeRequest ? progress : null);
}

export function clearSignInProgress(): void {
  updateSignInProgress(useSignInProgress.getInitialState());
}

export async function restoreSignInProgress(): Promise<void> {
  const progress = await storedProgress.read();
  const isCodeValid =
    progress?.codeRequest && Date.now() < progress.codeRequest.sentAt + CODE_RULES.lifetimeMs;
  updateSignInProgress(isCodeValid ? progress : {});
}
