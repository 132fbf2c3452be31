const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES =
  'firebase|@firebase|@flyerhq|@gorhom|@likashefqet|@shopify|@sentry|gifted-charts-core|supercluster|kdbush|txml|nanoid|';

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}`),
  ),
  setupFilesAfterEnv: ['<rootDir>/testing/set-up.ts'],
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
