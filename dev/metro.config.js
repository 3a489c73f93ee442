const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const rootDirectory = path.resolve(__dirname, "..");
const config = getDefaultConfig(__dirname);

config.watchFolders = [rootDirectory];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, "app/global.css"),
  configPath: path.join(__dirname, "tailwind.config.js"),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
