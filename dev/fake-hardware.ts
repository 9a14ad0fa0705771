import type { Accelerometer } from "@/services/device/location";
import type { Clock } from "@/services/device/system";
import {
  createFakeAccelerometer,
  createFakeLocationProvider,
  type FakeLocationProvider,
} from "./fake-phone-sensors";
import { createFakeSecureStore, type FakeSecureStore } from "./fake-secure-store";
import { createFakeSensorSource, type FakeSensorSource } from "./FakeSensorSource";
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from "./ntrip/fake-network-monitor";
import { createMemoryCaster, type MemoryCaster } from "./ntrip/memory-caster";
import { createSimulatedVehicle, type SimulatedVehicle } from "./simulated-vehicle";

/** The stand-ins that the development entry and the route tests share, keyed as in DeviceServices. */
export interface FakeHardware {
  vehicle: SimulatedVehicle;
  location: FakeLocationProvider;
  accelerometer: Accelerometer;
  sensorSource: FakeSensorSource;
  tcp: MemoryCaster;
  network: FakeNetworkMonitor;
  secureStore: FakeSecureStore;
}

export function createFakeHardware(clock: Clock, isNoiseEnabled: boolean): FakeHardware {
  const vehicle = createSimulatedVehicle(clock);
  return {
    vehicle,
    location: createFakeLocationProvider({ clock, vehicle, isNoiseEnabled }),
    accelerometer: createFakeAccelerometer({ clock, vehicle, isNoiseEnabled }),
    sensorSource: createFakeSensorSource({
      clock,
      getSpeedMps: vehicle.getSpeedMps,
      isNoiseEnabled,
    }),
    tcp: createMemoryCaster(),
    network: createFakeNetworkMonitor(),
    secureStore: createFakeSecureStore(),
  };
}
