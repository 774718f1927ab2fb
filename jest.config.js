const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Packages that publish only ES modules, which Jest has to transform. */
const ESM_PACKAGES =
  'uuid|marked|htmlparser2|entities|domhandler|domutils|domelementtype|dom-serializer|@exodus/bytes|@hookform';
const NATIVE_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|standard-navigation|@sentry|@gorhom|@shopify|@?firebase';

/** @param {string} displayName @param {string} directories */
function createNodeProject(displayName, directories) {
  return {
    displayName,
    testMatch: [`<rootDir>/tests/${directories}/**/*.test.ts`],
    testEnvironment: 'node',
    moduleNameMapper,
    modulePathIgnorePatterns: ['<rootDir>/.build'],
    transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
  };
}

/** @param {'ios' | 'android'} platform */
function createNativeProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = transform['\\.[jt]sx?$'];
  // Jest cannot run import() in CommonJS tests.
  const babelTransform = [
    transformer,
    { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/native/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/tests/native/support/setup.ts'],
    moduleNameMapper,
    modulePathIgnorePatterns: ['<rootDir>/.build'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES}|${NATIVE_PACKAGES})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', 'unit'),
    createNodeProject('emulator', '{functions,rules,integration}'),
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
