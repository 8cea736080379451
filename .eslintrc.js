const DEVICE_LIBRARIES = [
  '@bam.tech/*',
  '@dariyd/*',
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-community/image-editor',
  '@react-native-documents/*',
  'expo',
  'expo-*',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-nitro-*',
  'react-native-sensors',
  'react-native-sound',
  'react-native-vision-camera',
];

/** For each layer of src/, the other layers that it may import. */
const ALLOWED_IMPORTS = {
  lib: [],
  services: ['lib'],
  styles: ['lib'],
  device: ['services', 'lib'],
  storage: ['services', 'lib'],
  context: ['storage', 'styles', 'services', 'lib'],
  hooks: ['context', 'styles', 'services', 'lib'],
  components: ['hooks', 'context', 'styles', 'services', 'lib'],
  screens: ['components', 'hooks', 'context', 'styles', 'services', 'lib'],
  navigation: ['screens', 'components', 'hooks', 'context', 'styles', 'lib'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers, 'assets', 'navigation/types.ts'].map(path => `./${path}`),
}));

function restrictImports(...extraPatterns) {
  return [
    'error',
    {
      paths: [{ name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' }],
      patterns: extraPatterns,
    },
  ];
}

const deviceLibraryPattern = {
  group: DEVICE_LIBRARIES,
  message: 'Only src/device may import a device library.',
};
const reactPattern = {
  group: ['react', 'react-native', 'react-native-reanimated', '@react-navigation/*'],
  message: 'src/lib and src/storage must not depend on React.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
  rules: {
    'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    'no-empty': 'error',
  },
  overrides: [
    {
      files: ['{src,dev,bench,scripts}/**/*.{ts,tsx,mts}'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              ...layerZones,
              { target: './src/App.tsx', from: './src/device' },
              { target: './src', from: ['./dev', './test', './e2e', './bench', './scripts'] },
            ],
          },
        ],
        'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
        'no-restricted-imports': restrictImports(deviceLibraryPattern),
      },
    },
    { files: ['src/device/**'], rules: { 'no-restricted-imports': restrictImports() } },
    {
      files: ['src/lib/**', 'src/storage/**'],
      rules: { 'no-restricted-imports': restrictImports(deviceLibraryPattern, reactPattern) },
    },
    {
      // Index and pixel arithmetic on typed arrays.
      files: ['src/lib/routing/**', 'src/lib/tracing/**'],
      rules: { 'no-bitwise': 'off' },
    },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    { files: ['{bench,scripts,e2e,test}/**'], env: { node: true, es2021: true } },
    {
      files: ['test/**'],
      env: { jest: true },
      rules: {
        'no-restricted-properties': ['error', { object: 'jest', property: 'mock' }],
      },
    },
  ],
};
