import { isBuiltin } from 'node:module';

import { build } from 'esbuild';

import { dependencies } from '@/functions/package.json';

const PACKAGE_NAME_PATTERN = /^(@[^/]+\/)?[^/]+/;

// The emulator also resolves the app's packages, whereas a deploy installs only functions/package.json.
test('functions/package.json declares every package that the production bundle imports', async () => {
  const { metafile } = await build({
    entryPoints: [require.resolve('@/functions/src/index')],
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
    write: false,
  });
  const importedPackages = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports)
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => path.match(PACKAGE_NAME_PATTERN)[0]);
  expect(new Set(importedPackages)).toEqual(new Set(Object.keys(dependencies)));
});
