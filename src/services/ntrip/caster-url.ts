const URL_PATTERN = /^(?:([a-z]+):\/\/)? *(\[[^\]]*\]|[^ :/]+) *(?:: *(\d+))? *(?:\/(.*))?$/i;
const HOST_NAME_PATTERN = /^[a-z\d_-]+(\.[a-z\d_-]+)*\.?$/;
const IPV6_PATTERN = /^([\da-f]{0,4}:){2,7}[\da-f.]*$/;
const PLAIN_SCHEMES = ["http", "ntrip", "tcp"];
const TLS_SCHEMES = ["https", "ntrips"];
const MAX_HOST_LENGTH = 253;

export type CasterUrlError = "hostRequired" | "hostInvalid" | "hostHasLogin" | "tlsUnsupported";

type CasterUrl =
  /** `port` and `mountpoint` are empty strings if the text has none. */
  | { isValid: true; host: string; port: string; mountpoint: string }
  | { isValid: false; error: CasterUrlError };

/** Converts full-width characters from Japanese and Chinese keyboards to ASCII, and trims. */
export function normalizeInput(text: string): string {
  return text.normalize("NFKC").replaceAll("。", ".").trim();
}

/** Parses the host field, which can hold a pasted URL such as `ntrip://caster.example:2101/BASE`. */
export function parseCasterUrl(input: string): CasterUrl {
  const text = normalizeInput(input);
  if (text === "") return { isValid: false, error: "hostRequired" };
  if (text.includes("@")) return { isValid: false, error: "hostHasLogin" };
  if (IPV6_PATTERN.test(text.toLowerCase())) {
    return { isValid: true, host: text.toLowerCase(), port: "", mountpoint: "" };
  }

  const [, scheme = "ntrip", authority = "", port = "", path = ""] = URL_PATTERN.exec(text) ?? [];
  if (TLS_SCHEMES.includes(scheme.toLowerCase()))
    return { isValid: false, error: "tlsUnsupported" };

  const host = authority.toLowerCase().replace(/^\[(.*)\]$/, "$1");
  const isValid =
    PLAIN_SCHEMES.includes(scheme.toLowerCase()) &&
    host.length <= MAX_HOST_LENGTH &&
    (HOST_NAME_PATTERN.test(host) || IPV6_PATTERN.test(host));
  if (!isValid) return { isValid: false, error: "hostInvalid" };
  return { isValid: true, host, port, mountpoint: path.replace(/\/$/, "") };
}
