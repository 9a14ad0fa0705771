import type { LocationAccess } from "@/services/device/location";
import type { DevEnvironment } from "../dev-environment";
import { CASTER_FAILURES, TEST_CASTER, type CasterFailure } from "../ntrip/caster-simulator";
import { SCENARIOS, type ScenarioName } from "../scenarios";

interface PanelAction {
  label: string;
  onPress(): unknown;
}

export interface PanelSection {
  title: string;
  actions: PanelAction[];
}

const LOCATION_ACCESS_LABELS: Record<LocationAccess, string> = {
  granted: "Granted",
  undetermined: "Not asked",
  denied: "Denied",
  approximate: "Approximate",
  servicesOff: "Services off",
};

const CASTER_FAILURE_LABELS: Record<CasterFailure, string> = {
  refused: "Refuse connections",
  unauthorized: "Reject login",
  baseStationDown: "Base station down",
  stalled: "Stall stream",
  flood: "Flood stream",
};

function describeTestCaster(): string {
  const { host, port, mountpoint, username, password } = TEST_CASTER;
  return `Caster: ${host}:${port}/${mountpoint}, user ${username}, password ${password}`;
}

export function createPanelSections(environment: DevEnvironment): PanelSection[] {
  const { store, hardware } = environment;
  const { location, sensorSource, tcp, network } = hardware;
  return [
    {
      title: "Data",
      actions: [
        { label: "Load sample data", onPress: environment.loadSampleData },
        { label: "Reset to fresh install", onPress: environment.resetToFreshInstall },
      ],
    },
    {
      title: "Drive when armed",
      actions: (Object.keys(SCENARIOS) as ScenarioName[]).map((scenario) => ({
        label: SCENARIOS[scenario].label,
        onPress: () => store.setState({ scenario }),
      })),
    },
    {
      title: "Location permission",
      actions: (Object.keys(LOCATION_ACCESS_LABELS) as LocationAccess[]).map((access) => ({
        label: LOCATION_ACCESS_LABELS[access],
        onPress() {
          location.setAccess(access);
          environment.relaunchApp();
        },
      })),
    },
    {
      title: "Phone GPS",
      actions: [
        { label: "Lose signal", onPress: () => location.setHasSignal(false) },
        { label: "Regain signal", onPress: () => location.setHasSignal(true) },
        { label: "Fail watcher", onPress: location.failWatchers },
      ],
    },
    {
      title: "Bluetooth",
      actions: [
        { label: "Drop connections", onPress: () => sensorSource.dropConnection() },
        { label: "Bluetooth on", onPress: () => sensorSource.setBluetoothState("on") },
        { label: "Bluetooth off", onPress: () => sensorSource.setBluetoothState("off") },
        { label: "Bluetooth denied", onPress: () => sensorSource.setBluetoothState("denied") },
        { label: "Ignition on", onPress: () => sensorSource.setIgnition(true) },
        { label: "Ignition off", onPress: () => sensorSource.setIgnition(false) },
      ],
    },
    {
      title: describeTestCaster(),
      actions: [
        { label: "Caster working", onPress: () => tcp.setFailure(null) },
        ...CASTER_FAILURES.map((failure) => ({
          label: CASTER_FAILURE_LABELS[failure],
          onPress: () => tcp.setFailure(failure),
        })),
      ],
    },
    {
      title: "Network",
      actions: [
        { label: "Online", onPress: () => network.setOnline(true) },
        { label: "Offline", onPress: () => network.setOnline(false) },
      ],
    },
  ];
}
