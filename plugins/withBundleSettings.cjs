// With live bindings Metro cannot inline a default import, so every component would load at launch.
// test/release/bundles.test.js checks that no bundled module depends on them.
process.env.EXPO_UNSTABLE_LIVE_BINDINGS = 'false';

module.exports = (config) => {
  config.resolver.assetExts.push('ogg');
  // Inline requires run a module on first use rather than at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
