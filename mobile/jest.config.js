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

const shared = {
  setupFiles: ['<rootDir>/testing/setup.ts'],
  moduleNameMapper: {
    // cborg exports itself to `import` only.
    '^cborg$': '<rootDir>/../node_modules/cborg/cborg.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

const projectFor = (platform, tests) => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  testMatch: [tests],
});

module.exports = {
  projects: [
    // Jest's default would also take the route `training/[id]/test.tsx`.
    projectFor('ios', '**/*.test.{ts,tsx}'),
    projectFor('android', '<rootDir>/testing/*.test.ts'),
  ],
  maxWorkers: '100%',
  // A file's first test waits for Babel to compile React Native.
  testTimeout: 180_000,
};
