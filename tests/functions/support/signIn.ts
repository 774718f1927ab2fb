import { randomUUID } from 'node:crypto';

/** A six-digit code that differs from every one of `codes`. */
export function getWrongCode(...codes) {
  return ['000000', '111111', '222222'].find((code) => !codes.includes(code));
}

/** Each call comes from another network address, so that the per-caller limit plays no part. */
export async function requestCode(server, email) {
  await server.callFunction('requestSignInCode', null, { email }, { ip: randomUUID() });
  return readLastCode(server);
}

export function readLastCode(server) {
  return server.sentMail.at(-1).text.match(/^\d{6}$/m)[0];
}

export function verifyCode(server, email, code) {
  return server.callFunction('verifySignInCode', null, { email, code });
}

export function getTokenUserId({ token }) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

/** Returns the id of the user who was signed in. */
export async function signInWithCode(server, email) {
  return getTokenUserId(await verifyCode(server, email, await requestCode(server, email)));
}
