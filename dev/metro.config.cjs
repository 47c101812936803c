const { watchFolders } = require("@campfern/frontend/metro.config.js");
const { getDefaultConfig } = require("expo/metro-config");

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [...watchFolders, __dirname] };
