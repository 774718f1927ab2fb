import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import * as api from '@/src/lib/model/api/account';

import { createCallable, createPublicCallable } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import type { FunctionsByName } from '../shared/functionTypes';
import { confirmEmailChange, requestEmailChange } from './changeEmail';
import { requestSignInCode, verifySignInCode } from './codeSignIn';
import { cancelAccountDeletion, requestAccountDeletion } from './deletionRequests';
import {
  finishPasskeyRegistration,
  finishPasskeySignIn,
  listPasskeys,
  removePasskey,
  startPasskeyRegistration,
  startPasskeySignIn,
} from './passkeys';
import { PROPAGATED_FIELDS, propagateProfile } from './propagateProfile';
import { purgeDeletedAccounts, purgeExpiredSignInData } from './purgeAccounts';
import { limitSignInRequests, revokeSessions } from './sessions';

export function createAccountFunctions(context: ServerContext): FunctionsByName {
  return {
    requestSignInCode: createPublicCallable(api.requestSignInCodeEndpoint, async ({ email }, request) => {
      await limitSignInRequests(context, request);
      await requestSignInCode(context, email);
    }),
    verifySignInCode: createPublicCallable(api.verifySignInCodeEndpoint, (input) =>
      verifySignInCode(context, input),
    ),
    startPasskeySignIn: createPublicCallable(api.startPasskeySignInEndpoint, async (_input, request) => {
      await limitSignInRequests(context, request);
      return startPasskeySignIn(context);
    }),
    finishPasskeySignIn: createPublicCallable(api.finishPasskeySignInEndpoint, (input) =>
      finishPasskeySignIn(context, input),
    ),

    startPasskeyRegistration: createCallable(
      context,
      api.startPasskeyRegistrationEndpoint,
      startPasskeyRegistration,
    ),
    finishPasskeyRegistration: createCallable(
      context,
      api.finishPasskeyRegistrationEndpoint,
      finishPasskeyRegistration,
    ),
    listPasskeys: createCallable(context, api.listPasskeysEndpoint, listPasskeys),
    removePasskey: createCallable(context, api.removePasskeyEndpoint, removePasskey),
    requestEmailChange: createCallable(context, api.requestEmailChangeEndpoint, requestEmailChange),
    confirmEmailChange: createCallable(context, api.confirmEmailChangeEndpoint, confirmEmailChange),
    revokeSessions: createCallable(context, api.revokeSessionsEndpoint, revokeSessions),
    requestAccountDeletion: createCallable(
      context,
      api.requestAccountDeletionEndpoint,
      requestAccountDeletion,
      { timeoutSeconds: 540 },
    ),
    cancelAccountDeletion: createCallable(context, api.cancelAccountDeletionEndpoint, cancelAccountDeletion),

    propagateProfile: onDocumentUpdated<'users/{userId}'>(
      { document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        const hasChanged = PROPAGATED_FIELDS.some(
          (field) => data?.before.get(field) !== data?.after.get(field),
        );
        if (hasChanged) await propagateProfile(context, params.userId);
      },
    ),
    purgeDeletedAccounts: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 1_800 }, () =>
      purgeDeletedAccounts(context),
    ),
    purgeExpiredSignInData: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 540 }, () =>
      purgeExpiredSignInData(context),
    ),
  };
}
