// Packages that ship only ES modules or untranspiled source, by name prefix.
const TRANSFORMED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'get-east-asian-width',
  'lucide-react-native',
  'markdown-it',
  'quick-lru',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  testTimeout: 30_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};
