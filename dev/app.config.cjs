const app = require("@campfern/frontend/app.config.js");

// An id of its own lets a development build sit beside the real app on one phone.
module.exports = {
  ...app,
  ios: { ...app.ios, bundleIdentifier: `${app.ios.bundleIdentifier}.dev` },
  android: { ...app.android, package: `${app.android.package}.dev` },
};
