import { createClock } from "@/adapters/clock";
import { startNtripClient, type NtripClientOptions } from "@/services/ntrip/ntrip-client";
import type { NtripStatus } from "@/services/ntrip/ntrip-status";
import { createFakeNetworkMonitor } from "../../dev/ntrip/fake-network-monitor";
import { createMemoryCaster } from "../../dev/ntrip/memory-caster";
import { createTestNtripSettings } from "./ntrip-settings";

export const TEST_GGA_SENTENCE =
  "$GPGGA,123519,4807.038,N,01131.000,E,1,08,0.9,545.4,M,46.9,M,,*47";

type Overrides = Partial<Omit<NtripClientOptions, "config">> & {
  config?: Partial<NtripClientOptions["config"]>;
};

/** Starts a client with the test login, and records its statuses and forwarded frames. */
export function startTestClient(overrides: Overrides) {
  const { config, password } = createTestNtripSettings(overrides.config);
  const statuses: NtripStatus[] = [];
  const frames: Uint8Array[] = [];
  const stopClient = startNtripClient({
    password,
    tcp: createMemoryCaster(),
    network: createFakeNetworkMonitor(),
    clock: createClock(),
    getGgaSentence: () => TEST_GGA_SENTENCE,
    writeCorrections: async (frame) => void frames.push(frame),
    onStatus: (status) => statuses.push(status),
    ...overrides,
    config,
  });
  return { statuses, frames, stopClient, getStatus: () => statuses.at(-1) };
}
