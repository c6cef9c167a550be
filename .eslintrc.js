// Imports point down this list, never up.
const layers = [
  'App.tsx',
  'screens',
  'components',
  'contexts',
  'state',
  'tasks',
  'device',
  'athletics',
  'theme',
  'i18n',
  'assets',
].map(name => `./src/${name}`);

const phoneLibraries = [
  '@react-native-async-storage/*',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-file-access',
  'react-native-get-random-values',
  'react-native-localize',
  'react-native-sensors',
  'react-native-sound',
  'react-native-tts',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import', 'i18next'],
  ignorePatterns: ['dist', 'test-results', 'android', 'ios', '!.ci'],
  settings: {'import/ignore': ['node_modules']},
  overrides: [
    {files: ['*.mts', '*.mjs'], parser: '@typescript-eslint/parser'},
    {
      files: ['dev/**/*.ts?(x)', 'bench/**/*.ts', 'test/**/*.ts?(x)'],
      env: {browser: true, node: true},
    },
    {
      files: ['src/**/*.ts?(x)'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              {target: './src', from: ['./dev', './test', './bench']},
              ...layers
                .map((target, index) => ({
                  target,
                  from: layers.slice(0, index),
                }))
                .slice(1),
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          'fetch',
          'XMLHttpRequest',
          'WebSocket',
        ],
      },
    },
    {
      files: ['src/**/*.ts?(x)'],
      excludedFiles: ['src/device/phone/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            // Their root entries add megabytes to the phone bundles.
            paths: ['date-fns', 'victory-native'],
            patterns: [...phoneLibraries, '**/device/phone'],
          },
        ],
      },
    },
    {
      files: ['src/**/*.tsx'],
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            callees: {exclude: ['t', 'unit', 'field', 'fieldFor']},
            'jsx-attributes': {
              include: [
                'aria-label',
                'label',
                'title',
                'message',
                'hint',
                'placeholder',
              ],
            },
          },
        ],
        'react-native/no-color-literals': 'error',
      },
    },
  ],
};
