import * as Location from "expo-location";
import { createLocationProvider } from "./location";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: "granted", granted: true };
const COORDS = {
  latitude: 48,
  longitude: 11,
  speed: 12.5,
  accuracy: 3.9,
  altitude: 500,
  altitudeAccuracy: 6,
  heading: 90,
};
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function startWatching(subscription = Promise.resolve({ remove: jest.fn() })) {
  Location.watchPositionAsync.mockReset().mockReturnValue(subscription);
  const [onFix, onError] = [jest.fn(), jest.fn()];
  const stopWatching = createLocationProvider().watchFixes(onFix, onError);
  const [options, emitLocation] = Location.watchPositionAsync.mock.calls[0];
  const emitCoords = (changes) =>
    emitLocation({ timestamp: 1000.4, coords: { ...COORDS, ...changes } });
  return { options, onFix, onError, stopWatching, emitCoords };
}

test.each([
  ["granted", GRANTED, true],
  ["undetermined", { status: "undetermined", granted: false }, true],
  ["denied", { status: "denied", granted: false }, true],
  ["approximate", { ...GRANTED, android: { accuracy: "coarse" } }, true],
  ["approximate", { ...GRANTED, ios: { accuracy: "reduced" } }, true],
  ["servicesOff", GRANTED, false],
])("reports access %s for %j", async (expectedAccess, permission, areServicesEnabled) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);

  expect(await createLocationProvider().getAccess()).toBe(expectedAccess);
});

test("watches at navigation accuracy without a distance filter", () => {
  expect(startWatching().options).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
  });
});

test("converts a location to a sample", () => {
  const { onFix, emitCoords } = startWatching();

  emitCoords({});

  expect(onFix).toHaveBeenCalledWith({
    timeMs: 1000.4,
    speedMps: 12.5,
    lat: 48,
    lon: 11,
    accuracyCm: 390,
    altitudeM: 500,
    verticalAccuracyCm: 600,
    headingDeg: 90,
  });
});

test.each([{ speed: -1 }, { speed: null }, { accuracy: -1 }])(
  "drops a location with %j",
  (changes) => {
    const { onFix, emitCoords } = startWatching();

    emitCoords(changes);

    expect(onFix).not.toHaveBeenCalled();
  },
);

test("removes a watcher that starts after it was stopped", async () => {
  const remove = jest.fn();

  startWatching(Promise.resolve({ remove })).stopWatching();
  await flushPromises();

  expect(remove).toHaveBeenCalledTimes(1);
});

test("reports a watcher that fails to start", async () => {
  const { onError } = startWatching(Promise.reject(new Error("Not authorized")));

  await flushPromises();

  expect(onError).toHaveBeenCalledTimes(1);
});
