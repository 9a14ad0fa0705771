import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createDeviceServices } from "@/adapters/create-device-services";
import { AppRoot } from "@/root";

const services = createDeviceServices();
registerRootComponent(() => <AppRoot services={services} />);
