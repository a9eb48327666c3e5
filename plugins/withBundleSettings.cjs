module.exports = (config) => {
  config.resolver.assetExts.push('ogg');
  // Inline requires run a module on first use rather than at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
