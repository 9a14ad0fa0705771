import { strToU8 } from "fflate";
import type { SerialLink } from "../device/bluetooth";

/** A failed write, as during the system's bonding prompt, surfaces as the command's timeout. */
export function sendObdCommand(link: SerialLink, command: string): void {
  link.write(strToU8(`${command}\r`, true)).catch(() => undefined);
}
