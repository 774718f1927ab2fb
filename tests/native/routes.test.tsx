import { readdirSync } from 'node:fs';

import { screen, waitFor } from 'expo-router/testing-library';

import { launchOfflineApp } from './support/launchOfflineApp';

const ROUTES = [
  { file: '(auth)/welcome', url: '/welcome', isSignedIn: false, expectedText: 'Continue with e-mail' },
  { file: '(auth)/email', url: '/email', isSignedIn: false, expectedText: 'Send code' },
  // Without a requested code this route redirects. signInGate.test.tsx renders its screen.
  { file: '(auth)/code', url: '/code', isSignedIn: false, expectedText: 'Continue with e-mail' },
  { file: 'legal/terms', url: '/legal/terms', isSignedIn: false, expectedText: /^Terms/ },
  { file: 'legal/privacy', url: '/legal/privacy', isSignedIn: false, expectedText: /^Privacy/ },
  { file: 'p/[slug]', url: '/p/abcdefghjk', isSignedIn: false, expectedText: /connection|offline/ },
  { file: '(tabs)/index', url: '/', expectedText: 'New map' },
  { file: '(tabs)/tasks', url: '/tasks', expectedText: /tasks/ },
  { file: '(tabs)/account', url: '/account', expectedText: 'sam@example.com' },
  { file: 'map/[id]', url: '/map/uncached', expectedText: "This map isn't on your phone yet" },
  { file: 'invite/[id]', url: '/invite/unknown', expectedText: /nvitation/ },
  { file: 'import', url: '/import', expectedText: 'Choose a file' },
  { file: 'plans', url: '/plans', expectedText: 'Plans' },
  { file: 'recovered', url: '/recovered', expectedText: 'Recovered' },
  { file: 'support', url: '/support', expectedText: 'Contact support' },
  { file: 'trash', url: '/trash', expectedText: 'Trash' },
  { file: 'settings/address', url: '/settings/address', expectedText: /address/ },
  { file: 'settings/delete', url: '/settings/delete', expectedText: 'Delete account' },
  { file: 'settings/passkeys', url: '/settings/passkeys', expectedText: 'Passkeys' },
  { file: 'settings/phone', url: '/settings/phone', expectedText: 'On your phone' },
  { file: 'settings/profile', url: '/settings/profile', expectedText: 'Sam Reyes' },
  { file: '+not-found', url: '/no/such/page', expectedText: "This page doesn't exist" },
];

test('the table lists every route file', () => {
  const routeFiles = readdirSync('app', { recursive: true }).filter(
    (file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'),
  );
  expect(ROUTES.map(({ file }) => `${file}.tsx`).sort()).toEqual(routeFiles.sort());
});

test.each(ROUTES)('a deep link to $url renders its screen', async ({ url, isSignedIn, expectedText }) => {
  await launchOfflineApp(url, { isSignedIn });
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test.each(['/map/uncached', '/p/abcdefghjk'])('%s disables the full-screen back swipe', async (url) => {
  await launchOfflineApp(url);
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0),
  );
});
