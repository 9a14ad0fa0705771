import type { NtripSettings } from "@/services/ntrip/ntrip-settings";
import { TEST_CASTER } from "../../dev/ntrip/caster-simulator";

/** Returns enabled settings with the simulated caster's address and login. */
export function createTestNtripSettings(
  overrides: Partial<NtripSettings["config"]> = {},
): NtripSettings {
  const { host, port, mountpoint, username, password } = TEST_CASTER;
  const config = { host, port, mountpoint, username, enabled: true };
  return { config: { ...config, isPositionUploadEnabled: false, ...overrides }, password };
}
