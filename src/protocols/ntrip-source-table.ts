export const SOURCE_TABLE_TERMINATOR = "ENDSOURCETABLE";

/** Field indices of an STR record. */
const FIELD = { name: 1, description: 2, format: 3, country: 8, nmea: 11, authentication: 15 };

export interface Mountpoint {
  name: string;
  /** The operator's description, usually the nearest town. */
  description: string;
  format: string;
  /** Only RTCM 3 streams are forwarded to a receiver. */
  isRtcm3: boolean;
  /** ISO 3166 alpha-3. */
  countryCode: string;
  /** The caster sends nothing until it receives the rover's position. */
  requiresPosition: boolean;
  requiresLogin: boolean;
}

function parseStreamRecord(line: string): Mountpoint {
  const fields = line.split(";");
  const getField = (index: number): string => fields[index]?.trim() ?? "";
  return {
    name: getField(FIELD.name),
    description: getField(FIELD.description),
    format: getField(FIELD.format),
    isRtcm3: /^rtcm[ _v-]*3/i.test(getField(FIELD.format)),
    countryCode: getField(FIELD.country),
    requiresPosition: getField(FIELD.nmea) === "1",
    requiresLogin: /[BD]/.test(getField(FIELD.authentication)),
  };
}

/** Returns the STR records in table order, one for each mountpoint name. */
export function parseSourceTable(text: string): Mountpoint[] {
  const mountpoints = text
    .split(/[\r\n]+/)
    .filter((line) => line.startsWith("STR;"))
    .map(parseStreamRecord)
    .filter(({ name }) => name !== "");
  return [...new Map(mountpoints.map((mountpoint) => [mountpoint.name, mountpoint])).values()];
}
