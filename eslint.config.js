const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const fs = require('node:fs');
const path = require('node:path');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**'];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo',
  'expo-asset',
  'expo-clipboard',
  'expo-document-picker',
  'expo-file-system',
  'expo-file-system/legacy',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-mail-composer',
  'expo-network',
  'expo-print',
  'expo-sharing',
  'react-native-view-shot',
];

const deviceImports = [
  ...DEVICE_PACKAGES.map((name) => ({ name, message: 'Use an adapter from src/services/.' })),
  {
    name: 'react-native',
    importNames: ['Alert', 'Linking', 'Share'],
    message: 'Use useDialogs() or an adapter from src/services/.',
  },
];

const oversizedImports = [
  '@expo/vector-icons',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/playfair-display',
].map((name) => ({ name, message: 'The package root bundles every font. Import one file.' }));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const unsupportedProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property })
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

// Each of these works in the browser preview and not on a phone.
const browserOnlySyntax = [
  {
    selector: 'Property[key.name="flexBasis"]',
    message: 'Yoga keeps the first flexBasis of a view and ignores updates. Use width or height.',
  },
  {
    selector: 'JSXAttribute[name.name="aria-live"]',
    message: 'iOS has no live regions. Use useAnnouncement().',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ActivityIndicator|Image|Picker|Slider|Svg)$/] > JSXAttribute[name.name=/^aria-(label|value)/]',
    message: 'This component does not translate aria-* props. Use accessibilityLabel or a View.',
  },
];

const featureZones = fs.readdirSync(path.join(__dirname, 'src/screens')).map((feature) => ({
  target: `./src/screens/${feature}`,
  from: './src/screens',
  except: [`./${feature}`],
  message: 'Move code that several features use to src/components/ or src/hooks/.',
}));

const ILLUSTRATIONS_DIRECTORY = './src/diagrams/illustrations';
const illustrationZones = [
  {
    target: ['./src/diagrams/controls', './src/diagrams/parts', './src/diagrams/svg'],
    from: ILLUSTRATIONS_DIRECTORY,
  },
  ...fs.readdirSync(path.join(__dirname, ILLUSTRATIONS_DIRECTORY)).map((moduleId) => ({
    target: `${ILLUSTRATIONS_DIRECTORY}/${moduleId}`,
    from: ILLUSTRATIONS_DIRECTORY,
    except: [`./${moduleId}`],
    message: 'Move code that several modules use to src/diagrams/parts/ or src/diagrams/svg/.',
  })),
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'coverage/', 'src/curriculum/generated/'] },
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // These rules parse every imported package, which takes minutes for React Native.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['./dev', './test', './bench'] },
            { target: './src/domain', from: './src', except: ['./domain', './constants'] },
            ...featureZones,
            ...illustrationZones,
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'process', 'window', 'document', 'fetch'],
      'no-restricted-imports': ['error', { paths: [...deviceImports, ...oversizedImports] }],
      'no-restricted-properties': ['error', ...unsupportedProperties],
      'no-restricted-syntax': ['error', ...browserOnlySyntax],
    },
  },
  {
    files: ['index.js', 'modules/**', 'src/{billing,services,storage}/**'],
    rules: { 'no-restricted-imports': ['error', { paths: oversizedImports }] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|zustand)', message: 'src/domain/ is pure.' }] },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'bench/**', 'e2e/**', 'plugins/**', 'scripts/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
