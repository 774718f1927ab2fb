import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

import { APP_URL } from '@/dev/addresses';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40 };
const COSE_LABELS = { keyType: 1, algorithm: 3, curve: -1, x: -2, y: -3 };
const COSE_VALUES = { ec2: 2, es256: -7, p256: 1 };
const DEFAULT_CEREMONY = { origin: APP_URL, rpId: 'localhost', isUserVerified: true };

const computeSha256 = (data) => createHash('sha256').update(data).digest();
const encodeBase64Url = (data) => Buffer.from(data).toString('base64url');

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map<number, number | Uint8Array>([
      [COSE_LABELS.keyType, COSE_VALUES.ec2],
      [COSE_LABELS.algorithm, COSE_VALUES.es256],
      [COSE_LABELS.curve, COSE_VALUES.p256],
      [COSE_LABELS.x, new Uint8Array(Buffer.from(x, 'base64url'))],
      [COSE_LABELS.y, new Uint8Array(Buffer.from(y, 'base64url'))],
    ]),
  );
}

function buildAuthenticatorData({ rpId, isUserVerified }, extraFlags = 0) {
  const flags = FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
  const signatureCounter = Buffer.alloc(4);
  return Buffer.concat([computeSha256(rpId), Buffer.from([flags]), signatureCounter]);
}

/** One ES256 passkey. Its signature counter is always 0, as with synced passkeys, so it cannot expose a replay. */
export function createSoftwareAuthenticator(credentialId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credential = {
    id: encodeBase64Url(credentialId),
    rawId: encodeBase64Url(credentialId),
    type: 'public-key',
  };

  function createAttestation(challenge, overrides = {}) {
    const ceremony = { ...DEFAULT_CEREMONY, ...overrides };
    const aaguid = Buffer.alloc(16);
    const authData = Buffer.concat([
      buildAuthenticatorData(ceremony, FLAGS.attestedCredential),
      aaguid,
      Buffer.from([0, credentialId.length]),
      credentialId,
      encodeCoseKey(publicKey),
    ]);
    const attestationObject = new Map(
      Object.entries({ fmt: 'none', attStmt: new Map(), authData: new Uint8Array(authData) }),
    );
    const clientData = JSON.stringify({ type: 'webauthn.create', challenge, origin: ceremony.origin });
    const response = {
      clientDataJSON: encodeBase64Url(clientData),
      attestationObject: encodeBase64Url(isoCBOR.encode(attestationObject)),
    };
    return { ...credential, response };
  }

  function createAssertion(challenge, overrides = {}) {
    const ceremony = { ...DEFAULT_CEREMONY, ...overrides };
    const authenticatorData = buildAuthenticatorData(ceremony);
    const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin: ceremony.origin });
    const signature = sign(
      'sha256',
      Buffer.concat([authenticatorData, computeSha256(clientData)]),
      privateKey,
    );
    const response = {
      clientDataJSON: encodeBase64Url(clientData),
      authenticatorData: encodeBase64Url(authenticatorData),
      signature: encodeBase64Url(signature),
    };
    return { ...credential, response };
  }

  return { credentialId, createAttestation, createAssertion };
}

export async function registerPasskey(
  server,
  account,
  authenticator = createSoftwareAuthenticator(),
  overrides = {},
) {
  const { challenge } = await server.callFunction('startPasskeyRegistration', account);
  const attestation = authenticator.createAttestation(challenge, overrides);
  await server.callFunction('finishPasskeyRegistration', account, {
    challenge,
    attestation,
    platform: 'ios',
  });
  return authenticator;
}
