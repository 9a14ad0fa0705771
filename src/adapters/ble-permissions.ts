import { PermissionsAndroid, Platform, type Permission } from "react-native";

const ANDROID_12_API_LEVEL = 31;

/**
 * iOS prompts by itself and reports a denial as the adapter's state. Android 12 has Bluetooth
 * permissions of its own. Older versions need location to scan, and nothing to connect.
 */
function listPermissions(purpose: "connect" | "scan"): Permission[] {
  if (Platform.OS !== "android") return [];
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  if (Platform.Version >= ANDROID_12_API_LEVEL) return [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  return purpose === "scan" ? [ACCESS_FINE_LOCATION] : [];
}

export async function hasBlePermissions(purpose: "connect" | "scan"): Promise<boolean> {
  const grants = await Promise.all(
    listPermissions(purpose).map((permission) => PermissionsAndroid.check(permission)),
  );
  return grants.every(Boolean);
}

export async function requestBlePermissions(): Promise<void> {
  if (await hasBlePermissions("scan")) return;
  // Rejects when no activity is in the foreground. The permissions then remain denied.
  await PermissionsAndroid.requestMultiple(listPermissions("scan")).catch(() => undefined);
}
