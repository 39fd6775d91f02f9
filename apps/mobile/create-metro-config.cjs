const { getDefaultConfig } = require('expo/metro-config');

/** Shared with the dev project, so that both entry points are bundled alike. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite's web build loads SQLite as a WebAssembly asset.
  config.resolver.assetExts.push('wasm');
  // Inline requires defer each module's evaluation to its first use, which shortens start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
