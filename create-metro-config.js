const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.sourceExts.push("sql");
  config.resolver.assetExts.push("wasm");
  return withNativeWind(config, {
    input: path.join(__dirname, "src/global.css"),
    configPath: path.join(__dirname, "tailwind.config.ts"),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  });
};
