import { use } from "react";
import { DeviceServicesContext, type DeviceServices } from "@/services/device-services";

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) throw new Error("useDeviceServices requires a DeviceServicesContext provider");
  return services;
}
