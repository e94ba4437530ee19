const { getDefaultConfig } = require('expo/metro-config');

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Evaluates each module on first use, so that launch loads only what Today needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // On a phone Metro picks this package's CommonJS build, which requires a second copy of
  // react-hook-form. Its ES module build, which the browser gets, shares the app's copy.
  config.resolver.resolveRequest = (context, moduleName, platform) => {
    const mainFields = moduleName === '@hookform/resolvers/zod' ? ['module'] : context.mainFields;
    return context.resolveRequest({ ...context, mainFields }, moduleName, platform);
  };
  return config;
}

module.exports = { createMetroConfig };
