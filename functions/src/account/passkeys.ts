import { createHash } from 'node:crypto';

import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

import {
  MAX_PASSKEY_COUNT,
  startPasskeyRegistrationEndpoint,
  startPasskeySignInEndpoint,
  type finishPasskeyRegistrationEndpoint,
  type finishPasskeySignInEndpoint,
  type PasskeyCreationOptions,
  type PasskeyPlatform,
  type PasskeyRequestOptions,
  type PasskeySummary,
} from '@/src/lib/model/api/account';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { getUserRef } from '../shared/users';
import { CHALLENGE_LIFETIME_MS, redeemChallenge, storeChallenge } from './passkeyChallenges';
import { createRefusal } from './refusals';
import { issueToken, requireRecentSignIn } from './sessions';

/** The document passkeys/{SHA-256 of credentialId}. */
interface StoredPasskey {
  userId: string;
  credentialId: string;
  publicKey: Uint8Array;
  counter: number;
  platform: PasskeyPlatform;
  createdAt: Timestamp;
  lastUsedAt: Timestamp | null;
}

function getPasskeyCollection(db: Firestore): CollectionReference<StoredPasskey> {
  return db.collection('passkeys') as CollectionReference<StoredPasskey>;
}

/** Not a keyed hash, because passkeys must survive a rotation of the code secret. */
function getPasskeyRef(db: Firestore, credentialId: string): DocumentReference<StoredPasskey> {
  return getPasskeyCollection(db).doc(createHash('sha256').update(credentialId).digest('hex'));
}

export function queryPasskeys(db: Firestore, userId: string): Query<StoredPasskey> {
  return getPasskeyCollection(db).where('userId', '==', userId);
}

export async function startPasskeyRegistration(
  context: ServerContext,
  caller: Caller,
): Promise<PasskeyCreationOptions> {
  const { userId, user } = caller;
  const passkeys = await queryPasskeys(context.db, userId).get();
  if (passkeys.size >= MAX_PASSKEY_COUNT) throw createRefusal('passkey-limit');
  requireRecentSignIn(context, caller);

  const options = await generateRegistrationOptions({
    rpName: 'Offshoot',
    rpID: context.settings.passkeyRpId,
    userID: new TextEncoder().encode(userId),
    userName: user.email,
    userDisplayName: user.displayName,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: passkeys.docs.map((passkey) => ({ id: passkey.data().credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await storeChallenge(context, options.challenge, userId);
  return startPasskeyRegistrationEndpoint.response.parse(options);
}

export async function finishPasskeyRegistration(
  context: ServerContext,
  { userId }: Caller,
  { challenge, attestation, platform }: z.output<typeof finishPasskeyRegistrationEndpoint.request>,
): Promise<void> {
  const { registrationInfo } = await redeemChallenge(context, challenge, userId, (expectations) =>
    verifyRegistrationResponse({ ...expectations, response: { ...attestation, clientExtensionResults: {} } }),
  );
  const { id: credentialId, publicKey, counter } = registrationInfo.credential;
  const passkeyRef = getPasskeyRef(context.db, credentialId);
  const createdAt = Timestamp.fromMillis(context.clock.now());
  await context.db.runTransaction(async (transaction) => {
    // The authenticator chooses credentialId, so it could name another account's passkey.
    if ((await transaction.get(passkeyRef)).exists) throw createRefusal('passkey-rejected');
    const passkeys = await transaction.get(queryPasskeys(context.db, userId));
    if (passkeys.size >= MAX_PASSKEY_COUNT) throw createRefusal('passkey-limit');
    transaction.create(passkeyRef, {
      userId,
      credentialId,
      publicKey,
      counter,
      platform,
      createdAt,
      lastUsedAt: null,
    });
  });
}

/** The options list no credentials, so they reveal nothing about any account. */
export async function startPasskeySignIn(context: ServerContext): Promise<PasskeyRequestOptions> {
  const options = await generateAuthenticationOptions({
    rpID: context.settings.passkeyRpId,
    userVerification: 'required',
    timeout: CHALLENGE_LIFETIME_MS,
  });
  await storeChallenge(context, options.challenge, null);
  return startPasskeySignInEndpoint.response.parse(options);
}

export async function finishPasskeySignIn(
  context: ServerContext,
  { challenge, assertion, email }: z.output<typeof finishPasskeySignInEndpoint.request>,
): Promise<{ token: string }> {
  const passkeyRef = getPasskeyRef(context.db, assertion.id);
  const passkey = (await passkeyRef.get()).data();
  const user = passkey && (await getUserRef(context.db, passkey.userId).get()).data();
  if (!passkey || !user) throw createRefusal('passkey-unknown');

  const { authenticationInfo } = await redeemChallenge(context, challenge, null, (expectations) =>
    verifyAuthenticationResponse({
      ...expectations,
      response: { ...assertion, clientExtensionResults: {} },
      credential: {
        id: passkey.credentialId,
        publicKey: new Uint8Array(passkey.publicKey),
        counter: passkey.counter,
      },
    }),
  );
  if (email && email !== user.email) throw createRefusal('passkey-of-other-account');

  await passkeyRef.update({
    counter: authenticationInfo.newCounter,
    lastUsedAt: Timestamp.fromMillis(context.clock.now()),
  });
  return { token: await issueToken(context, { userId: passkey.userId, user }) };
}

export async function listPasskeys({ db }: ServerContext, { userId }: Caller): Promise<PasskeySummary[]> {
  const { docs } = await queryPasskeys(db, userId).get();
  return docs
    .map((snapshot) => {
      const { platform, createdAt, lastUsedAt } = snapshot.data();
      return {
        id: snapshot.id,
        platform,
        createdAt: createdAt.toMillis(),
        lastUsedAt: lastUsedAt?.toMillis() ?? null,
      };
    })
    .sort((first, second) => first.createdAt - second.createdAt);
}

/** Does nothing when `id` is not one of the caller's passkeys, so that a retry succeeds. */
export async function removePasskey(
  { db }: ServerContext,
  { userId }: Caller,
  { id }: { id: string },
): Promise<void> {
  const snapshot = await getPasskeyCollection(db).doc(id).get();
  if (snapshot.data()?.userId === userId) await snapshot.ref.delete();
}
