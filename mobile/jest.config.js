const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@native-html',
  '@noble',
  '@scure',
  'cborg',
  'character-entities',
  'gifted-charts-core',
  'marked',
  'stringify-entities',
];

module.exports = {
  preset: 'jest-expo',
  // Jest's default would also take the route `training/[id]/test.tsx`.
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/testing/setup.ts'],
  moduleNameMapper: {
    // cborg exports itself to `import` only.
    '^cborg$': '<rootDir>/../node_modules/cborg/cborg.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  testTimeout: 60_000,
};
