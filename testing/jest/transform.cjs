// Babel takes over a minute for the app and its libraries. Sucrase, which only strips types and
// rewrites imports and JSX, takes seconds, so Babel gets only the files that need it.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { createTransformer } = require('babel-jest');
const sucrase = require('sucrase');

const hash = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const TOOLS = hash(
  readFileSync(__filename),
  readFileSync(require.resolve('../../package-lock.json')),
);

const babel = createTransformer({
  configFile: false,
  presets: ['babel-preset-expo'],
  caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
});

// Expo's preset fills in the platform, and makes worklets for those who call Reanimated.
const needsPreset = (source, path) =>
  /process\.env\.EXPO_OS|'react-native-reanimated'|'worklet'/.test(source) &&
  !/react-native-(reanimated|worklets)/.test(path);

const withSucrase = (source, path) =>
  sucrase.transform(source, {
    transforms: [
      'imports',
      'jest',
      /\.tsx?$/.test(path) ? 'typescript' : 'flow',
      ...(path.endsWith('.ts') ? [] : ['jsx']),
    ],
    jsxRuntime: 'automatic',
    jsxImportSource: path.includes('node_modules') ? 'react' : 'nativewind',
    production: true,
    disableESTransforms: true,
  });

module.exports = {
  getCacheKey: (source, path, { instrument }) => hash(TOOLS, source, path, instrument),

  process(source, path, options) {
    const withBabel = () => babel.process(source, path, { ...options, instrument: false });
    if (needsPreset(source, path)) return withBabel();
    try {
      return withSucrase(source, path);
    } catch {
      // Some of React Native is in a newer Flow than Sucrase reads.
      return withBabel();
    }
  },
};
