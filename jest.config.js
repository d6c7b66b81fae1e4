const UNTRANSPILED_PACKAGES = [
  'gifted-charts-core',
  '@shopify/flash-list',
  'nanoid',
  'fast-check',
  'pure-rand',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testEnvironment: '<rootDir>/test/setup/environment.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/libraryMocks.js',
      '<rootDir>/test/setup/failOnWarning.js',
    ],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(e2e|release)/'],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    // gifted-charts leaves timeouts running after unmount.
    fakeTimers: { enableGlobally: true },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(createProject) };
