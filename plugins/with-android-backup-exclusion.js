const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

function withRulesResource(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } }));
      await XML.writeXMLAsync({
        path: path.join(
          modConfig.modRequest.platformProjectRoot,
          `app/src/main/res/xml/${RESOURCE_NAME}.xml`,
        ),
        xml: {
          "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { exclude } },
        },
      });
      return modConfig;
    },
  ]);
}

/** On Android 12 and later, `allowBackup: false` does not disable device-to-device transfer. */
module.exports = function withAndroidBackupExclusion(config) {
  return withAndroidManifest(withRulesResource(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });
};
