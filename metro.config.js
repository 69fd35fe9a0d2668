const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** The app imports react-hook-form and @hookform/resolvers requires it, which would bundle both of its builds. */
function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || moduleName === 'react-hook-form';
  return context.resolveRequest(
    { ...context, isESMImport },
    moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { resolveRequest },
});
