const { getDefaultConfig } = require("expo/metro-config");

/** Shared by the shipped entry and the dev entry, which have a project root each. */
function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const { resolver, transformer } = config;

  transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
  resolver.assetExts = resolver.assetExts.filter((extension) => extension !== "svg");
  resolver.sourceExts.push("svg");

  // A module runs when it is first used, so Home starts without forms, gestures or other languages.
  transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { metroConfigFor };
