const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    // tslib's `exports` entry has no default export under Metro, which leaves echarts broken.
    name === 'tslib' ? { ...context, unstable_enablePackageExports: false } : context,
    // The same icons as plain SVG, which a browser draws much sooner.
    platform === 'web' ? name.replace(/^lucide-react-native/, 'lucide-react') : name,
    platform,
  );

// A module runs when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
