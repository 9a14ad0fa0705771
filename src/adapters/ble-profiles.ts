import type { Characteristic } from "react-native-ble-plx";

interface SerialProfile {
  service: string;
  notify: string;
  /** In order of preference. Empty for a device that only sends. */
  write: string[];
}

export interface SerialCharacteristics {
  notify: Characteristic;
  write: Characteristic | undefined;
}

const BASE_UUID_SUFFIX = "-0000-1000-8000-00805f9b34fb";
const VLINKER_CHARACTERISTIC = "bef8d6c9-9c21-4c9e-b632-bd58c1009f9f";
const UBLOX_FIFO_CHARACTERISTIC = "2456e1b9-26e2-8f83-e744-f34f01e9d703";

const SERIAL_PROFILES: SerialProfile[] = [
  // Nordic UART: RaceBox, SparkFun and other receivers.
  {
    service: "6e400001-b5a3-f393-e0a9-e50e24dcca9e",
    notify: "6e400003-b5a3-f393-e0a9-e50e24dcca9e",
    write: ["6e400002-b5a3-f393-e0a9-e50e24dcca9e"],
  },
  // u-blox Serial Port Service. Subscribing only to the FIFO selects the mode without flow control.
  {
    service: "2456e1b9-26e2-8f83-e744-f34f01e9d701",
    notify: UBLOX_FIFO_CHARACTERISTIC,
    write: [UBLOX_FIFO_CHARACTERISTIC],
  },
  // OBDLink CX, Veepeak and many ELM327 clones.
  { service: "fff0", notify: "fff1", write: ["fff2"] },
  // LELink and HM-10 modules.
  { service: "ffe0", notify: "ffe1", write: ["ffe1", "ffe2"] },
  // Vgate iCar Pro.
  { service: "18f0", notify: "2af0", write: ["2af1"] },
  // Vgate vLinker.
  {
    service: "e7810a71-73ae-499d-8c15-faa9aef0c3f2",
    notify: VLINKER_CHARACTERISTIC,
    write: [VLINKER_CHARACTERISTIC],
  },
  // BonoGPS sends NMEA text on the standard Location and Speed characteristic.
  { service: "1819", notify: "2a67", write: [] },
];

/** Standard GATT services, Nordic's firmware update service and SparkFun's command service. */
const NON_SERIAL_SERVICE = /^(18..$|fe59$|7e400001-)/;

/** Returns a UUID in lower case, in its 16-bit form if it has one. */
function shortenUuid(uuid: string): string {
  const fullUuid = uuid.toLowerCase();
  const hasShortForm = fullUuid.startsWith("0000") && fullUuid.endsWith(BASE_UUID_SUFFIX);
  return hasShortForm ? fullUuid.slice(4, 8) : fullUuid;
}

function canNotify({ isNotifiable, isIndicatable }: Characteristic): boolean {
  return isNotifiable || isIndicatable;
}

function canWrite(characteristic: Characteristic): boolean {
  return characteristic.isWritableWithResponse || characteristic.isWritableWithoutResponse;
}

function matchProfile(
  profile: SerialProfile,
  characteristics: Characteristic[],
): SerialCharacteristics | undefined {
  const listByUuid = (uuid: string): Characteristic[] =>
    characteristics.filter(
      (candidate) =>
        shortenUuid(candidate.serviceUUID) === profile.service &&
        shortenUuid(candidate.uuid) === uuid,
    );
  const notify = listByUuid(profile.notify).find(canNotify);
  const write = profile.write.flatMap(listByUuid).find(canWrite);
  return notify && (write || profile.write.length === 0) ? { notify, write } : undefined;
}

/** Tries the known profiles, then any vendor service that can both notify and be written. */
export function selectSerialCharacteristics(
  characteristics: Characteristic[],
): SerialCharacteristics | undefined {
  for (const profile of SERIAL_PROFILES) {
    const match = matchProfile(profile, characteristics);
    if (match) return match;
  }
  for (const notify of characteristics.filter(canNotify)) {
    if (NON_SERIAL_SERVICE.test(shortenUuid(notify.serviceUUID))) continue;
    const write = characteristics.find(
      (candidate) => candidate.serviceUUID === notify.serviceUUID && canWrite(candidate),
    );
    if (write) return { notify, write };
  }
  return undefined;
}
