const { withAndroidManifest } = require("expo/config-plugins");

const ATTRIBUTES_BY_PERMISSION = {
  // Lets Android 12 and later scan while location is denied.
  "android.permission.BLUETOOTH_SCAN": { "android:usesPermissionFlags": "neverForLocation" },
  // Android 12 (API 31) replaces these two with BLUETOOTH_SCAN and BLUETOOTH_CONNECT.
  "android.permission.BLUETOOTH": { "android:maxSdkVersion": "30" },
  "android.permission.BLUETOOTH_ADMIN": { "android:maxSdkVersion": "30" },
};

/**
 * Replaces the `neverForLocation` option of react-native-ble-plx, which also limits the location
 * permissions to API 30. List it before that plugin, because manifest mods run in reverse order.
 */
module.exports = function withBluetoothPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    for (const { $: attributes } of manifestConfig.modResults.manifest["uses-permission"]) {
      Object.assign(attributes, ATTRIBUTES_BY_PERMISSION[attributes["android:name"]]);
    }
    return manifestConfig;
  });
};
