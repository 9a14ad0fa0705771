import { useStore } from "zustand";
import type { Sensor } from "@/database/schema";
import type { SensorManager } from "@/services/sensors/sensor-manager";
import type { ConnectionState } from "@/services/sensors/types";
import type { SensorState } from "@/store/sensor-store";
import { useAppRuntime } from "./use-app-runtime";
import { useDatabaseMutation, type DatabaseMutation } from "./use-database";

const DISCONNECTED_STATE: ConnectionState = { status: "disconnected" };

export function useSensorManager(): SensorManager {
  return useAppRuntime().sensorManager;
}

export function useSensorState<Value>(selectValue: (state: SensorState) => Value): Value {
  return useStore(useAppRuntime().sensorStore, selectValue);
}

export function useSensor(sensorId: string): Sensor | undefined {
  return useSensorState(({ sensors }) => sensors.find(({ id }) => id === sensorId));
}

export function useConnectionState(sensorId: string): ConnectionState {
  return useSensorState(({ connections }) => connections[sensorId] ?? DISCONNECTED_STATE);
}

export function useForgetSensor(): DatabaseMutation<string> {
  const sensorManager = useSensorManager();
  return useDatabaseMutation((_database, sensorId: string) => sensorManager.forget(sensorId));
}
