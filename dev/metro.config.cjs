const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [...config.watchFolders, path.dirname(__dirname)];
// The QR decoder that stands in for the phone's is served as a file.
config.resolver.assetExts.push("wasm");

module.exports = config;
