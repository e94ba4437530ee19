const { getDefaultConfig } = require('expo/metro-config');

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Evaluates each module on first use, so that launch loads only what Today needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
