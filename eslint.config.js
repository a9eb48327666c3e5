import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const AREAS = ['Welcome', 'Home', 'Learn', 'Games', 'Farm', 'Forum', 'Library', 'Settings'];

// What each folder of src/ may import, besides itself.
const LAYERS = {
  navigation: ['screens', 'hooks', 'store', 'components', 'constants', 'utils'],
  screens: ['hooks', 'store', 'domain', 'components', 'constants', 'utils'],
  components: ['constants', 'utils'],
  hooks: ['store', 'domain', 'i18n', 'constants', 'utils'],
  store: ['domain', 'utils'],
  domain: ['utils'],
  services: ['utils'],
  i18n: [],
  constants: [],
  utils: [],
};

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map((name) => `./${name}`),
    message: 'Imports run one way: screens, hooks, store, domain, utils.',
  })),
  ...AREAS.map((area) => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [`./${area}`],
    message: 'One screen area never imports another.',
  })),
  {
    target: ['./src', './backend', './App.js', './index.js'],
    from: ['./dev', './test', './backoffice'],
    message: 'Nothing shipped imports tools, stand-ins or tests.',
  },
  { target: './src', from: './backend', except: ['./shared'] },
];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-audio',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-secure-store',
  'expo-sharing',
  'firebase/*',
  'react-native-webview',
];

const bannedImports = [
  { name: '@expo/vector-icons', message: 'The barrel adds 4 MB. Use components/Icon.jsx.' },
  { name: 'firebase/firestore', message: 'The app reaches Firestore through the functions.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Use components/Dialog.jsx.' },
];

const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((entry) => ({ ...entry, message: 'Hermes lacks it.' }));

const colourLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Colours live in constants/colors.js.',
};

export default defineConfig([
  globalIgnores(['**/.cache', '**/.expo', 'dist', 'android', 'ios', 'assets/builtin']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/named': 'error',
    },
  },
  {
    files: ['{backend,backoffice,dev,test}/**', '**/*.cjs', '*.config.js'],
    languageOptions: { globals: globals.node },
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['test/{e2e,bench}/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['src/**', 'App.js', 'index.js', 'backend/shared/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { paths: bannedImports }],
      'no-restricted-properties': ['error', ...missingInHermes],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', 'src/constants/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'fetch'],
      'no-restricted-imports': [
        'error',
        {
          paths: bannedImports,
          patterns: [
            { group: DEVICE_LIBRARIES, message: 'Device and network calls live in services/.' },
          ],
        },
      ],
      'no-restricted-syntax': ['error', colourLiteral],
    },
  },
  {
    files: ['src/domain/**', 'src/utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@reduxjs/*', ...DEVICE_LIBRARIES] },
      ],
      'no-restricted-properties': [
        'error',
        ...missingInHermes,
        { object: 'Math', property: 'random', message: 'Take a seed.' },
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Take the time as an argument.',
        },
      ],
    },
  },
]);
