import { FUNCTIONS_URL } from '@/dev/addresses';

import { createSessionTokens } from './authState';

/** Calls a function of the dev backend as `account`. */
export async function callBackend(admin, account, name: string, data: object) {
  const { accessToken } = await createSessionTokens(admin, account.userId);
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify({ data }),
  });
  if (!response.ok)
    throw new Error(`${name} failed with status=${response.status}: ${await response.text()}`);
  return (await response.json()).result;
}
