const DOMAINS = [
  'ads',
  'auth',
  'billing',
  'chat',
  'help',
  'history',
  'images',
  'languages',
  'math',
  'media',
  'photo',
  'settings',
  'voice',
].map(name => `./src/${name}`);

const FOUNDATIONS = ['api', 'design', 'markdown', 'services'].map(name => `./src/${name}`);

const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@invertase/react-native-apple-authentication',
  '@react-native-async-storage/async-storage',
  '@react-native-camera-roll/camera-roll',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-google-signin/google-signin',
  'react-native-image-crop-picker',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-nitro-sound',
  'react-native-permissions',
  'react-native-share',
];

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'server/', 'build/', 'coverage/', 'src/api/schema.d.ts'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    // `void promise` marks a promise that is not awaited on purpose.
    'no-void': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'react-native/no-color-literals': 'error',
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'navigator',
          'location',
          'localStorage',
          'sessionStorage',
        ],
        'import/no-cycle': ['error', { ignoreExternal: true }],
        // Imports run one way: entry points, screens, domains, foundations.
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: './src', from: ['./dev', './e2e'] },
              {
                target: [...DOMAINS, ...FOUNDATIONS],
                from: ['./src/App.tsx', './src/screens', './src/native'],
              },
              {
                target: ['./src/App.tsx', './src/navigation', './src/screens'],
                from: './src/native',
              },
              { target: FOUNDATIONS, from: [...DOMAINS, './src/navigation'] },
            ],
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          ...DEVICE_LIBRARIES.map(name => ({
            name,
            message: 'Only src/native imports device libraries. Call useServices() instead.',
          })),
          {
            name: 'lucide-react-native',
            message: 'Import from lucide-react-native/icons/*: Metro keeps unused icons.',
          },
          {
            name: 'react-native',
            importNames: ['Alert'],
            message: 'Use Dialog or ConfirmDialog from src/design.',
          },
        ],
      },
    },
  ],
};
