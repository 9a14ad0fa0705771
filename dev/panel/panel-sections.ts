import type { LocationAccess } from "@/services/device/location";
import type { DevEnvironment } from "../dev-environment";
import { CASTER_FAILURES, TEST_CASTER, type CasterFailure } from "../ntrip/caster-simulator";
import { SCENARIOS, type ScenarioName } from "../scenarios";

interface PanelAction {
  label: string;
  run(): unknown;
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
        { label: "Load sample data", run: environment.loadSampleData },
        { label: "Reset to fresh install", run: environment.resetToFreshInstall },
      ],
    },
    {
      title: "Drive when armed",
      actions: (Object.keys(SCENARIOS) as ScenarioName[]).map((scenario) => ({
        label: SCENARIOS[scenario].label,
        run: () => store.setState({ scenario }),
      })),
    },
    {
      title: "Location permission",
      actions: (Object.keys(LOCATION_ACCESS_LABELS) as LocationAccess[]).map((access) => ({
        label: LOCATION_ACCESS_LABELS[access],
        run() {
          location.setAccess(access);
          environment.relaunchApp();
        },
      })),
    },
    {
      title: "Phone GPS",
      actions: [
        { label: "Lose signal", run: () => location.setHasSignal(false) },
        { label: "Regain signal", run: () => location.setHasSignal(true) },
        { label: "Fail watcher", run: location.failWatchers },
      ],
    },
    {
      title: "Bluetooth",
      actions: [
        { label: "Drop connections", run: () => sensorSource.dropConnection() },
        { label: "Bluetooth on", run: () => sensorSource.setBluetoothState("on") },
        { label: "Bluetooth off", run: () => sensorSource.setBluetoothState("off") },
        { label: "Bluetooth denied", run: () => sensorSource.setBluetoothState("denied") },
        { label: "Ignition on", run: () => sensorSource.setIgnition(true) },
        { label: "Ignition off", run: () => sensorSource.setIgnition(false) },
      ],
    },
    {
      title: describeTestCaster(),
      actions: [
        { label: "Caster working", run: () => tcp.setFailure(null) },
        ...CASTER_FAILURES.map((failure) => ({
          label: CASTER_FAILURE_LABELS[failure],
          run: () => tcp.setFailure(failure),
        })),
      ],
    },
    {
      title: "Network",
      actions: [
        { label: "Online", run: () => network.setOnline(true) },
        { label: "Offline", run: () => network.setOnline(false) },
      ],
    },
  ];
}
