const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEV_AND_TEST_CODE = {
  regex: '^\\.{1,2}/(\\.\\./)*(dev|test)/',
  message: 'The app imports nothing from dev/ or test/. Pass a stand-in through `services`.',
};

const NATIVE_ADAPTERS = {
  group: [
    '**/services/native/*',
    '@notifee/react-native',
    '@react-native-clipboard/clipboard',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Only src/services/native/ imports device libraries. Call useServices().',
};

const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: Metro would bundle every icon.',
};

function restrictLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    message: 'Dependencies run one way: screens → components and hooks → services.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_AND_TEST_CODE, ICON_BARREL, ...patterns] },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android', 'ios', 'build', 'coverage', 'src/services/api/generated'] },
  { ignores: ['server/*', '!server/dropline'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-void': 'off',
    },
  },
  // The scripts of the rider portal and the tracking page run in a browser.
  {
    files: ['server/dropline/static/**/*.js'],
    languageOptions: {
      globals: { AbortSignal: false, DOMParser: false, Image: false, location: false },
    },
  },
  restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], [NATIVE_ADAPTERS]),
  restrictImports(
    ['src/{components,hooks,store,utils,theme}/**/*.{ts,tsx}'],
    [NATIVE_ADAPTERS, restrictLayers('screens')],
  ),
  restrictImports(
    ['src/services/**/*.{ts,tsx}'],
    [NATIVE_ADAPTERS, restrictLayers('screens', 'components', 'hooks', 'navigation')],
  ),
  // The map adapter draws the app's own markers, so adapters may import components.
  restrictImports(
    ['src/services/native/**/*.{ts,tsx}'],
    [restrictLayers('screens', 'hooks', 'navigation')],
  ),
];
