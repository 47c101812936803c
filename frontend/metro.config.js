const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const SOURCE_FOLDERS = ["frontend", "common", "node_modules"];

module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: SOURCE_FOLDERS.map((folder) => path.join(__dirname, "..", folder)),
};
