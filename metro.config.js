const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// A module is evaluated when first used, not at start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The test build resolves `name` to `name.standin.ts` where there is one.
if (process.env.STAND_INS) config.resolver.sourceExts.unshift('standin.ts', 'standin.tsx');

module.exports = config;
