import { startFakeObdAdapter } from "./fake-obd-adapter";
import type { StartFakePeripheral } from "./fake-peripheral";
import { startFakeNmeaReceiver, startFakeRaceBox, startFakeRtkReceiver } from "./fake-receivers";

export interface FakeDevice {
  bleId: string;
  name: string;
  rssiDbm: number;
  /** MTU − 3: the size limit of notifications and writes. */
  maxChunkSize: number;
  start: StartFakePeripheral;
}

export const FAKE_DEVICES = {
  obd: {
    bleId: "fake-obd",
    name: "OBDII",
    rssiDbm: -54,
    maxChunkSize: 20,
    start: startFakeObdAdapter,
  },
  gnss: {
    bleId: "fake-gnss",
    name: "BonoGPS-4F2A",
    rssiDbm: -67,
    maxChunkSize: 20,
    start: startFakeNmeaReceiver,
  },
  rtk: {
    bleId: "fake-rtk",
    name: "RTK Rover-8F06",
    rssiDbm: -61,
    maxChunkSize: 244,
    start: startFakeRtkReceiver,
  },
  raceBox: {
    bleId: "fake-racebox",
    name: "RaceBox Mini 1221405078",
    rssiDbm: -78,
    maxChunkSize: 182,
    start: startFakeRaceBox,
  },
} satisfies Record<string, FakeDevice>;
