// docs/privacy.md gives the purpose of each entry. Change the two files together.

export const ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "BLUETOOTH maxSdkVersion=30",
  "BLUETOOTH_ADMIN maxSdkVersion=30",
  "BLUETOOTH_CONNECT",
  "BLUETOOTH_SCAN usesPermissionFlags=neverForLocation",
  "HIGH_SAMPLING_RATE_SENSORS",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "VIBRATE",
];

export const IOS_USAGE_DESCRIPTIONS = [
  "NSBluetoothAlwaysUsageDescription",
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
];
