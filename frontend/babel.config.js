module.exports = {
  presets: ["babel-preset-expo"],
  // Jest cannot run import() as it stands.
  env: { test: { plugins: ["dynamic-import-node"] } },
};
