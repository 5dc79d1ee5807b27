// The zone that the fake phone reports.
process.env.TZ = 'Asia/Seoul';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs',
  'react-redux',
  'immer',
  'n2words',
  'p-limit',
  'yocto-queue',
  'pretendard',
  '@lobehub',
];

const commonConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
};

const nodeConfig = {
  ...commonConfig,
  testEnvironment: 'node',
  // @fastify/static requires content-disposition, an ES module.
  transformIgnorePatterns: [
    `/node_modules/(?!${[...UNTRANSPILED_PACKAGES, 'content-disposition'].join('|')})`,
  ],
  transform: {
    '\\.m?[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
  },
};

function createPhoneProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/**/*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPhone.ts'],
    moduleNameMapper: {
      ...commonConfig.moduleNameMapper,
      // The library's own mock always renders its children, so the real source runs instead.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/services/', '<rootDir>/tests/native/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { ...nodeConfig, displayName: 'native-build', testMatch: ['<rootDir>/tests/native/*.test.ts'] },
  ],
};
