const ESM_PACKAGES = [
  'd3-.*',
  'internmap',
  'kdbush',
  'geokdbush',
  'tinyqueue',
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

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
};
