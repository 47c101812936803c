const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const makeIconFont = require("./scripts/makeIconFont");

const SOURCE_FOLDERS = ["frontend", "common", "node_modules"];

makeIconFont();

module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: SOURCE_FOLDERS.map((folder) => path.join(__dirname, "..", folder)),
};
