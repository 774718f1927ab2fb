jest.mock('firebase-functions/logger');

const PRODUCTION_ENVIRONMENT = {
  GCLOUD_PROJECT: 'demo-production',
  METADATA_SERVER_DETECTION: 'none',
  SIGN_IN_CODE_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'hello@offshoot.example',
  SUPPORT_EMAIL: 'support@offshoot.example',
  WEB_URL: 'https://offshoot.example',
  PASSKEY_RP_ID: 'offshoot.example',
  PASSKEY_ORIGINS: 'https://offshoot.example',
};

afterEach(() => jest.restoreAllMocks());

/** The call is signed out, so it is refused before it could reach any service. */
async function callProductionEntry(environment) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { ...PRODUCTION_ENVIRONMENT, ...environment });
  return jest.requireActual('@/functions/src/index').listPasskeys.run({ data: {} });
}

test('production serves requests when every setting is present', async () => {
  await expect(callProductionEntry({})).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([undefined, ' ', 'short'])('production refuses to run with the code secret %j', async (secret) => {
  await expect(callProductionEntry({ SIGN_IN_CODE_SECRET: secret })).rejects.toThrow('SIGN_IN_CODE_SECRET');
});

test('production refuses to run with a per-caller limit that is not a number', async () => {
  await expect(callProductionEntry({ SIGN_IN_REQUESTS_PER_HOUR: 'many' })).rejects.toThrow(
    'SIGN_IN_REQUESTS_PER_HOUR',
  );
});
