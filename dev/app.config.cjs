const { name, slug, version, orientation, userInterfaceStyle } = require("../mobile/app.json").expo;

// The same app, for Expo Go and for the browser preview.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  ios: { supportsTablet: true },
};
