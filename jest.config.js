const ES_MODULE_PACKAGES = [
  'react-native',
  '@exodus/bytes',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/tests/**/*.test.ts?(x)'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  // Native gesture and animation modules fail at import without their libraries' Jest setup.
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testTimeout: 30_000,
};
