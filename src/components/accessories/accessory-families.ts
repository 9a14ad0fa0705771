import type { LucideIcon } from "lucide-react-native";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import Lock from "lucide-react-native/icons/lock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { SENSOR_ICONS } from "@/components/sensors/sensor-icons";
import type en from "@/i18n/locales/en.json";

type AccessoryTexts = (typeof en)["accessories"];

/** "supported" means that the app implements the family's protocol, not that it was tested. */
export type Compatibility = "supported" | "unconfirmed" | "unsupported";

export interface AccessoryFamily {
  /** The key of its title and note under `accessories.families` in the locale files. */
  id: keyof AccessoryTexts["families"];
  icon: LucideIcon;
  compatibility: Compatibility;
  /** Product names, which are not translated. */
  products: string[];
}

interface AccessoryGroup {
  id: keyof AccessoryTexts["groups"];
  families: AccessoryFamily[];
}

export const ACCESSORY_GROUPS: AccessoryGroup[] = [
  {
    id: "obd",
    families: [
      {
        id: "elm327",
        icon: SENSOR_ICONS.obd,
        compatibility: "supported",
        products: ["Vgate iCar Pro BLE 4.0", "vLinker MC+", "Veepeak OBDCheck BLE/BLE+", "LELink"],
      },
      {
        id: "bondedObd",
        icon: SENSOR_ICONS.obd,
        compatibility: "supported",
        products: ["OBDLink CX"],
      },
      {
        id: "dualModeObd",
        icon: SENSOR_ICONS.obd,
        compatibility: "unconfirmed",
        products: ["vLinker FS", "vLinker MS"],
      },
    ],
  },
  {
    id: "receivers",
    families: [
      {
        id: "raceBox",
        icon: SENSOR_ICONS.gnss,
        compatibility: "supported",
        products: ["RaceBox Mini", "RaceBox Mini S", "RaceBox Micro"],
      },
      {
        id: "nmea",
        icon: SENSOR_ICONS.gnss,
        compatibility: "supported",
        products: ["BonoGPS", "u-blox"],
      },
      {
        id: "rtk",
        icon: SENSOR_ICONS.rtk,
        compatibility: "supported",
        products: ["SparkFun RTK", "SparkPNT"],
      },
      {
        id: "rtkBridge",
        icon: SENSOR_ICONS.rtk,
        compatibility: "unconfirmed",
        products: ["ArduSimple BT+BLE Bridge"],
      },
    ],
  },
  {
    id: "incompatible",
    families: [
      {
        id: "bluetoothClassic",
        icon: BluetoothOff,
        compatibility: "unsupported",
        products: [
          "OBDLink MX+/LX",
          "Vgate iCar Pro Bluetooth 3.0",
          "Konnwei KW902",
          "Garmin GLO",
          "Dual XGPS",
          "Emlid Reach",
        ],
      },
      {
        id: "wifi",
        icon: WifiOff,
        compatibility: "unsupported",
        products: ["Vgate iCar Pro Wi-Fi", "ELM327 Wi-Fi"],
      },
      {
        id: "closedProtocol",
        icon: Lock,
        compatibility: "unsupported",
        products: ["BlueDriver", "Qstarz BL-1000GT/BL-818GT", "Columbus P-9 Race/P-70"],
      },
    ],
  },
];
