const path = require("node:path");
const { expo } = require("../app.json");

// Icons, locales and config plugins apply only to prebuild, which runs in the repository root.
const { icon, locales, plugins, ...sharedConfig } = expo;

module.exports = {
  ...sharedConfig,
  android: { package: expo.android.package },
  web: { ...expo.web, favicon: path.join(__dirname, "..", expo.web.favicon) },
};
