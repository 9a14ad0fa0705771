import type { LocationAccess } from "@/services/device/location";
import type { DevEnvironment } from "../dev-environment";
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

export function createPanelSections(environment: DevEnvironment): PanelSection[] {
  const { store, hardware } = environment;
  const { location, sensorSource } = hardware;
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
  ];
}
