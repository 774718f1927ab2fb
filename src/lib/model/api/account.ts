import { z } from 'zod';

import { emailSchema } from '../email';
import { defineEndpoint, documentIdSchema, emptySchema } from './endpoint';

export const CODE_LIFETIME_MINUTES = 10;

export const CODE_RULES = {
  length: 6,
  lifetimeMs: CODE_LIFETIME_MINUTES * 60_000,
  resendDelayMs: 30_000,
  maxSendsPerHour: 5,
  /** This many wrong entries end the outstanding codes. */
  maxFailures: 5,
  /** This many wrong entries within 24 hours pause codes for the address. */
  maxFailuresPerDay: 15,
} as const;

export const MAX_PASSKEY_COUNT = 10;

/** The values of `details.reason` in the account functions' errors. */
export type AccountRefusal =
  | 'wrong-code'
  | 'code-expired'
  | 'too-many-tries'
  | 'codes-paused'
  | 'resend-too-soon'
  | 'too-many-codes'
  | 'mail-failed'
  | 'passkey-rejected'
  | 'passkey-unknown'
  | 'passkey-of-other-account'
  | 'passkey-limit'
  | 'recent-sign-in-required'
  | 'email-in-use'
  | 'account-deleted';

const codeSchema = z.string().trim().length(CODE_RULES.length).regex(/^\d+$/);
const emailRequestSchema = z.object({ email: emailSchema });
const codeEntrySchema = z.object({ email: emailSchema, code: codeSchema });
const tokenSchema = z.object({ token: z.string() });

export const requestSignInCodeEndpoint = defineEndpoint('requestSignInCode', emailRequestSchema, emptySchema);
export const verifySignInCodeEndpoint = defineEndpoint('verifySignInCode', codeEntrySchema, tokenSchema);
export const requestEmailChangeEndpoint = defineEndpoint(
  'requestEmailChange',
  emailRequestSchema,
  emptySchema,
);
export const confirmEmailChangeEndpoint = defineEndpoint('confirmEmailChange', codeEntrySchema, emptySchema);
export const revokeSessionsEndpoint = defineEndpoint('revokeSessions', emptySchema, emptySchema);
export const requestAccountDeletionEndpoint = defineEndpoint(
  'requestAccountDeletion',
  emptySchema,
  emptySchema,
);
export const cancelAccountDeletionEndpoint = defineEndpoint(
  'cancelAccountDeletion',
  emptySchema,
  emptySchema,
);

const MAX_WEBAUTHN_FIELD_LENGTH = 20_000;
const encodedBytesSchema = z.string().min(1).max(MAX_WEBAUTHN_FIELD_LENGTH);
const credentialTypeSchema = z.literal('public-key');

// The WebAuthn JSON types, reduced to the members that iOS, Android and browsers all accept.
const creationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.number() })),
  excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
  timeout: z.number(),
});
const requestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  userVerification: z.literal('required'),
  timeout: z.number(),
});
const credentialSchema = z.object({
  id: encodedBytesSchema,
  rawId: encodedBytesSchema,
  type: credentialTypeSchema,
});
const attestationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: encodedBytesSchema, attestationObject: encodedBytesSchema }),
});
const assertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: encodedBytesSchema,
    authenticatorData: encodedBytesSchema,
    signature: encodedBytesSchema,
  }),
});
const passkeyPlatformSchema = z.enum(['ios', 'android', 'web']);
const passkeySummarySchema = z.object({
  id: z.string(),
  platform: passkeyPlatformSchema,
  createdAt: z.number(),
  lastUsedAt: z.number().nullable(),
});

export type PasskeyCreationOptions = z.infer<typeof creationOptionsSchema>;
export type PasskeyRequestOptions = z.infer<typeof requestOptionsSchema>;
export type PasskeyAttestation = z.infer<typeof attestationSchema>;
export type PasskeyAssertion = z.infer<typeof assertionSchema>;
export type PasskeyPlatform = z.infer<typeof passkeyPlatformSchema>;
export type PasskeySummary = z.infer<typeof passkeySummarySchema>;

export const startPasskeyRegistrationEndpoint = defineEndpoint(
  'startPasskeyRegistration',
  emptySchema,
  creationOptionsSchema,
);
export const finishPasskeyRegistrationEndpoint = defineEndpoint(
  'finishPasskeyRegistration',
  z.object({
    challenge: encodedBytesSchema,
    attestation: attestationSchema,
    platform: passkeyPlatformSchema,
  }),
  emptySchema,
);
export const startPasskeySignInEndpoint = defineEndpoint(
  'startPasskeySignIn',
  emptySchema,
  requestOptionsSchema,
);
/** With `email`, only a passkey of that address's account is accepted. */
export const finishPasskeySignInEndpoint = defineEndpoint(
  'finishPasskeySignIn',
  z.object({ challenge: encodedBytesSchema, assertion: assertionSchema, email: emailSchema.nullish() }),
  tokenSchema,
);
export const listPasskeysEndpoint = defineEndpoint(
  'listPasskeys',
  emptySchema,
  z.array(passkeySummarySchema),
);
export const removePasskeyEndpoint = defineEndpoint(
  'removePasskey',
  z.object({ id: documentIdSchema }),
  emptySchema,
);
