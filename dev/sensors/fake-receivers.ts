import { strToU8 } from "fflate";
import { RACEBOX_DATA } from "@/protocols/ubx";
import { createGnssSensor, GNSS_PROFILES, type GnssProfile } from "../simulator/gnss-sensor";
import { startTicker } from "../ticker";
import type { FakeVehicle, StartFakePeripheral } from "./fake-peripheral";
import {
  encodeUbxFrame,
  formatGga,
  formatGst,
  formatRmc,
  formatSatelliteSentences,
  formatVtg,
  type ReceiverEpoch,
} from "./receiver-messages";

const NOISE_SEED = 1;
const NMEA_TIME_RESOLUTION_MS = 10;
const RTCM_PREAMBLE = 0xd3;
const MAX_CORRECTION_AGE_MS = 5000;
const FLOAT_DURATION_MS = 3000;
const FLOAT_ACCURACY_CM = 25;

/** Calls `onEpoch` at the profile's rate. Returns a function that stops it. */
function startEpochs(
  vehicle: FakeVehicle,
  profile: GnssProfile,
  onEpoch: (epoch: ReceiverEpoch, index: number) => void,
): () => void {
  const noiseMps = vehicle.isNoiseEnabled ? profile.noiseMps : 0;
  const readFix = createGnssSensor(vehicle, { ...profile, noiseMps }, NOISE_SEED);
  let index = 0;

  return startTicker(vehicle.clock, 1000 / profile.rateHz, (tickEpochMs) => {
    const epochMs = tickEpochMs - (tickEpochMs % NMEA_TIME_RESOLUTION_MS);
    const { speedMps, lat = 0, lon = 0, altitudeM = 0, ...fix } = readFix(epochMs);
    const { headingDeg = 0, satelliteCount = 0 } = fix;
    const { fixType, accuracyCm } = profile;
    const position = { lat, lon, altitudeM, accuracyCm };
    onEpoch({ epochMs, speedMps, headingDeg, fixType, satelliteCount, ...position }, index++);
  });
}

/** RMC, VTG and GGA at 10 Hz and satellites at 1 Hz. Without GST its accuracy is an estimate. */
export const startFakeNmeaReceiver: StartFakePeripheral = (vehicle, sendBytes) => {
  const profile = GNSS_PROFILES.gnss10Hz;
  const stop = startEpochs(vehicle, profile, (epoch, index) => {
    const satellites = index % profile.rateHz === 0 ? formatSatelliteSentences(["GP", "GA"]) : "";
    sendBytes(strToU8(formatRmc(epoch) + formatVtg(epoch) + formatGga(epoch) + satellites, true));
  });
  return { handleWrite: () => undefined, stop };
};

/** Reports a float, then a fixed solution while it receives RTCM, and 3D once that stops. */
export const startFakeRtkReceiver: StartFakePeripheral = (vehicle, sendBytes) => {
  const { clock } = vehicle;
  let firstCorrectionMs = -Infinity;
  let lastCorrectionMs = -Infinity;

  function getSolution(): Partial<ReceiverEpoch> {
    const ageMs = clock.getMonotonicMs() - lastCorrectionMs;
    if (ageMs > MAX_CORRECTION_AGE_MS) {
      return { fixType: "3d", accuracyCm: GNSS_PROFILES.gnss25Hz.accuracyCm };
    }
    const correctionAgeS = ageMs / 1000;
    return clock.getMonotonicMs() - firstCorrectionMs < FLOAT_DURATION_MS
      ? { fixType: "float", accuracyCm: FLOAT_ACCURACY_CM, correctionAgeS }
      : { fixType: "fixed", correctionAgeS };
  }

  const stop = startEpochs(vehicle, GNSS_PROFILES.rtk, (fix) => {
    const epoch = { ...fix, ...getSolution() };
    sendBytes(strToU8(formatGga(epoch) + formatGst(epoch) + formatRmc(epoch), true));
  });

  return {
    handleWrite(bytes) {
      if (!bytes.includes(RTCM_PREAMBLE)) return;
      const nowMs = clock.getMonotonicMs();
      if (nowMs - lastCorrectionMs > MAX_CORRECTION_AGE_MS) firstCorrectionMs = nowMs;
      lastCorrectionMs = nowMs;
    },
    stop,
  };
};

export const startFakeRaceBox: StartFakePeripheral = (vehicle, sendBytes) => {
  const stop = startEpochs(vehicle, GNSS_PROFILES.gnss25Hz, (epoch) =>
    sendBytes(encodeUbxFrame(RACEBOX_DATA, epoch)),
  );
  return { handleWrite: () => undefined, stop };
};
