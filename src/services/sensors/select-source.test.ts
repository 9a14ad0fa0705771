import type { Sensor } from "@/database/schema";
import { selectSource, type SourceSelectionInput } from "./select-source";
import type { ConnectionState, SensorKind } from "./types";

function createSensor(kind: SensorKind, preferred = false): Sensor {
  return { id: kind, bleId: kind, name: kind, kind, preferred, lastConnectedAt: null };
}

function createConnectedState(kind: SensorKind): ConnectionState {
  return { status: "connected", connection: { speedSource: { kind } } } as ConnectionState;
}

/** Returns the selected sensor's kind, "phone", or the reason why there is no source. */
function getOutcome(sensors: Sensor[], overrides: Partial<SourceSelectionInput> = {}): string {
  const selection = selectSource({
    sensors,
    connections: Object.fromEntries(
      sensors.map(({ id, kind }) => [id, createConnectedState(kind)]),
    ),
    isPhoneGpsPreferred: false,
    locationAccess: "granted",
    range: { fromSpeed: 0, toSpeed: 100, unit: "kmh" },
    ...overrides,
  });
  if (selection.type === "sensor") return selection.sensor.kind;
  return selection.type === "none" ? selection.reason : selection.type;
}

const OBD = createSensor("obd");
const RTK = createSensor("rtk");
const GNSS = createSensor("gnss");
const HIGH_SPEED_RANGE = { fromSpeed: 200, toSpeed: 300, unit: "kmh" } as const;

test.each([
  ["obd", [GNSS, RTK, OBD]],
  ["rtk", [GNSS, RTK]],
  ["gnss", [GNSS]],
  ["phone", []],
])("selects %s by priority", (expectedOutcome, sensors) => {
  expect(getOutcome(sensors)).toBe(expectedOutcome);
});

test("selects the preferred sensor over the priority", () => {
  expect(getOutcome([OBD, createSensor("gnss", true)])).toBe("gnss");
});

test("skips a preferred sensor that is not connected", () => {
  const connections = {
    obd: createConnectedState("obd"),
    gnss: { status: "disconnected" } as const,
  };

  expect(getOutcome([OBD, createSensor("gnss", true)], { connections })).toBe("obd");
});

test("selects phone GPS when the user chose it", () => {
  expect(getOutcome([createSensor("obd", true)], { isPhoneGpsPreferred: true })).toBe("phone");
});

test.each(["denied", "failed"] as const)(
  "selects a sensor when the status of the chosen phone GPS is %s",
  (locationAccess) => {
    expect(getOutcome([GNSS], { isPhoneGpsPreferred: true, locationAccess })).toBe("gnss");
  },
);

test.each([
  [0, 255, "kmh", "obd"],
  [0, 256, "kmh", "gnss"],
  [254, 0, "kmh", "obd"],
  [255, 0, "kmh", "gnss"],
  [100, 158, "mph", "obd"],
  [100, 159, "mph", "gnss"],
] as const)("times %d to %d %s with %s", (fromSpeed, toSpeed, unit, expectedOutcome) => {
  expect(getOutcome([OBD, GNSS], { range: { fromSpeed, toSpeed, unit } })).toBe(expectedOutcome);
});

test("gives the OBD limit as the reason when no other source is usable", () => {
  expect(getOutcome([OBD], { range: HIGH_SPEED_RANGE, locationAccess: "denied" })).toBe(
    "obdSpeedLimit",
  );
});

test.each([
  ["undetermined", "phone"],
  ["denied", "locationDenied"],
  ["approximate", "locationApproximate"],
  ["servicesOff", "locationServicesOff"],
  ["failed", "gpsFailed"],
] as const)("without sensors, location access %s gives %s", (locationAccess, expectedOutcome) => {
  expect(getOutcome([], { locationAccess })).toBe(expectedOutcome);
});
