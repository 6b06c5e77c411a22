const ESM_PACKAGES = [
  'd3-.*',
  'internmap',
  'fast-xml-builder',
  'path-expression-matcher',
  'xml-naming',
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'expo.*',
  '@expo.*',
  '@gorhom',
  'nativewind',
];

// Tests in these folders need React Native. All others run, much sooner, under plain Node.
const APP_FOLDERS = ['app', 'components', 'hooks', 'device', 'testing'];

const shared = {
  // Jest's sandbox makes each use of a global slow, which arithmetic feels most.
  sandboxInjectedGlobals: [
    'Math',
    'Number',
    'Object',
    'Array',
    'Float64Array',
    'Infinity',
    'Boolean',
  ],
  runtime: '<rootDir>/testing/jest/runtime.cjs',
  transform: { '\\.m?[jt]sx?$': '<rootDir>/testing/jest/transform.cjs' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  // Only a guard against a hang: the tests' time is simulated, and a busy machine must not fail one.
  testTimeout: 30 * 60 * 1000,
  // Jest would leave one core idle.
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testPathIgnorePatterns: ['/node_modules/', `<rootDir>/(e2e|${APP_FOLDERS.join('|')})/`],
    },
    {
      ...shared,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: APP_FOLDERS.map((folder) => `<rootDir>/${folder}/**/*.test.{js,jsx}`),
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      moduleNameMapper: {
        // NativeWind's stylesheet is compiled by Metro; tests go by text, roles and labels.
        '\\.css$': '<rootDir>/testing/noStyles.js',
        // The compiled copies lack the worklets that Reanimated looks for.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
  ],
};
