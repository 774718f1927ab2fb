import { randomBytes } from 'node:crypto';

import type { Clock } from '@/functions/src/shared/context';

import { HttpError, type FileParams } from './fileAccess';

const TOKEN_LIFETIME_MS = 60_000;

interface DownloadGrant {
  userId: string;
  file: FileParams;
  expiresAt: number;
}

/** The random, expiring tokens that download URLs carry in place of the user's credentials. */
export class DownloadTokens {
  private readonly grantsByToken = new Map<string, DownloadGrant>();

  constructor(private readonly clock: Clock) {}

  issueToken(userId: string, file: FileParams): string {
    this.removeExpiredTokens();
    const token = randomBytes(32).toString('hex');
    this.grantsByToken.set(token, { userId, file, expiresAt: this.clock.now() + TOKEN_LIFETIME_MS });
    return token;
  }

  requireGrant(token: string): DownloadGrant {
    this.removeExpiredTokens();
    const grant = this.grantsByToken.get(token);
    if (!grant) throw new HttpError(403, 'The download token is unknown or has expired');
    return grant;
  }

  private removeExpiredTokens(): void {
    for (const [token, { expiresAt }] of this.grantsByToken) {
      if (expiresAt <= this.clock.now()) this.grantsByToken.delete(token);
    }
  }
}
