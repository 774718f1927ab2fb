import { createCallable } from '@/functions/src/shared/callable';
import type { ServerContext } from '@/functions/src/shared/context';
import type { FunctionsByName } from '@/functions/src/shared/functionTypes';

import { createFakePurchase, listFakeReceipts } from './fakeStore';
import { createFakePurchaseEndpoint, listFakeReceiptsEndpoint } from './fakeStoreApi';

/** The fake store's own server, which the fake Billing calls. */
export function createFakeStoreFunctions(context: ServerContext): FunctionsByName {
  return {
    createFakePurchase: createCallable(
      context,
      createFakePurchaseEndpoint,
      async (_context, _caller, input) => ({
        receipt: await createFakePurchase(context, input),
      }),
    ),
    listFakeReceipts: createCallable(context, listFakeReceiptsEndpoint, async ({ db }, _caller, input) => ({
      receipts: await listFakeReceipts(db, input.accountId),
    })),
  };
}
