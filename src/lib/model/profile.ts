import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

import type { PlanState } from './plans';
import { collapseWhitespace, truncateText } from './text';

/** The document users/{userId}, with timestamps as epoch milliseconds. */
export interface Profile extends PlanState {
  userId: string;
  email: string;
  /** Empty until the first-run screen has asked for it. */
  displayName: string;
  createdAt: number;
  /** When the account will be deleted, or null when no deletion is requested. */
  deleteAt: number | null;
}

export const displayNameSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .min(1, 'Enter the name your teammates know you by')
  .max(LIMITS.displayNameLength, `Use at most ${LIMITS.displayNameLength} characters`);

/** suggestDisplayName('sam.reyes92+maps@example.com') returns "Sam Reyes". */
export function suggestDisplayName(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[a-z']+/gi) ?? [];
  const name = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
  return truncateText(name, LIMITS.displayNameLength);
}
