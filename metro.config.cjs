const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const DEVICE = path.join(__dirname, 'device');
const config = getDefaultConfig(__dirname);

// expo-sqlite's web build.
config.resolver.assetExts.push('wasm');

// The demo swaps each device module for its namesake in device/demo. Nothing else imports that
// folder, which keeps it out of the phone bundles.
if (process.env.DEMO) {
  config.resolver.resolveRequest = (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform);
    if (platform !== 'web' || path.dirname(found.filePath ?? '') !== DEVICE) return found;
    const twin = path.join(DEVICE, 'demo', path.basename(found.filePath).replace('.web.', '.'));
    return existsSync(twin) ? { type: 'sourceFile', filePath: twin } : found;
  };
}

module.exports = withNativeWind(config, {
  input: './app/global.css',
  configPath: './tailwind.config.cjs',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
