// Tests assert formatted dates.
process.env.TZ = 'UTC';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  'toastify-react-native',
  '@shopify/flash-list',
  'd3-hierarchy',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** Screens and device adapters run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.tsx', '**/services/device/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.ts'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/services/device/'],
      transform: { '\\.(tsx?|m?js)$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
