const expoConfig = require('eslint-config-expo/flat.js');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Imports point down this list, never up.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'commands',
  'services',
  'device',
  'storage',
  'recording',
  'weather',
  'sensing',
  'places',
  'export',
  'utils',
];
const from = (layer) => LAYERS.slice(LAYERS.indexOf(layer));
const TESTS = ['**/*.test.{js,jsx}', 'testing/**'];

const REACT = ['react', 'react/*', 'zustand/react'];
const NATIVE = ['react-native', 'react-native-*', '@react-native*/*', 'expo', 'expo-*', '@expo/*'];
const HARDWARE = [
  '@react-native-async-storage/*',
  'expo-battery',
  'expo-clipboard',
  'expo-file-system',
  'expo-keep-awake',
  'expo-location',
  'expo-mail-composer',
  'expo-notifications',
  'expo-sensors',
  'expo-sharing',
  'expo-sqlite',
  'expo-task-manager',
];

const forbid = (folders, group, message) => ({
  files: folders.map((folder) => `${folder}/**`),
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'coverage/'] },
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: layer,
            from: LAYERS.slice(0, index + 1),
          })),
        },
      ],
    },
  },
  forbid(
    ['app', 'components', 'commands', 'hooks'],
    HARDWARE,
    'Only device/ touches the hardware.',
  ),
  forbid(
    ['services', 'simulation', ...from('storage')],
    [...REACT, ...NATIVE],
    'This folder runs under plain Node.',
  ),
  {
    files: ['**/*.cjs', 'scripts/**', 'e2e/**', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': 'off' },
  },
]);
