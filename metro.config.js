const { readdirSync } = require('node:fs');
const path = require('node:path');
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

// Inline requires defer a module until its first use, at the cost of a lookup on every access.
// That cost is too high in the per-pixel loops, so their modules are excluded.
const imageDirectory = path.join(__dirname, 'src/domain/prescriptions/image');
const blockList = Object.fromEntries(
  readdirSync(imageDirectory).map((fileName) => [path.join(imageDirectory, fileName), true]),
);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
