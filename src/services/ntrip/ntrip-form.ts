import { z } from "zod";
import { normalizeInput, parseCasterUrl, type CasterUrlError } from "./caster-url";
import type { NtripSettings } from "./ntrip-settings";

const DEFAULT_PORT = 2101;
const MAX_PORT = 65_535;
export const MAX_FIELD_LENGTH = 300;
const PRINTABLE_ASCII_PATTERN = /^[!-~]+$/;

type TextField = "host" | "port" | "mountpoint" | "username" | "password";

/** Each code is a key under `ntrip.errors` in the locale files. */
type ErrorCode =
  | CasterUrlError
  | "lineBreak"
  | "tooLong"
  | "portInvalid"
  | "mountpointRequired"
  | "mountpointInvalid"
  | "usernameRequired"
  | "usernameInvalid";

function addError(context: z.RefinementCtx, field: TextField, code: ErrorCode): void {
  context.addIssue({ code: "custom", path: [field], message: `ntrip.errors.${code}` });
}

function validateText(context: z.RefinementCtx, field: TextField, text: string): void {
  if (/[\r\n]/.test(text)) addError(context, field, "lineBreak");
  else if (text.length > MAX_FIELD_LENGTH) addError(context, field, "tooLong");
}

/** A port in the host field takes precedence, because the port field is prefilled. */
function parseAddress(
  values: { host: string; port: string },
  context: z.RefinementCtx,
): { host: string; port: number; mountpoint: string } {
  validateText(context, "host", values.host);
  validateText(context, "port", values.port);
  const url = parseCasterUrl(values.host);
  if (!url.isValid) addError(context, "host", url.error);
  const urlParts = url.isValid ? url : { host: "", port: "", mountpoint: "" };

  const portText = urlParts.port || normalizeInput(values.port);
  const port = Number(portText);
  if (!/^\d+$/.test(portText) || port < 1 || port > MAX_PORT) {
    addError(context, urlParts.port ? "host" : "port", "portInvalid");
  }
  return { host: urlParts.host, port, mountpoint: urlParts.mountpoint };
}

const addressFields = z.object({ host: z.string(), port: z.string() });

/** Validates only the fields that a source table request needs. */
export const casterAddressSchema = addressFields.transform((values, context) => {
  const { host, port } = parseAddress(values, context);
  return { host, port };
});

export const ntripFormSchema = addressFields
  .extend({
    mountpoint: z.string(),
    username: z.string(),
    password: z.string(),
    enabled: z.boolean(),
    isPositionUploadEnabled: z.boolean(),
  })
  .transform((values, context): NtripSettings => {
    const { host, port, mountpoint: pastedMountpoint } = parseAddress(values, context);
    validateText(context, "mountpoint", values.mountpoint);
    validateText(context, "username", values.username);
    validateText(context, "password", values.password);

    const mountpoint = normalizeInput(values.mountpoint).replace(/^\//, "") || pastedMountpoint;
    if (mountpoint === "") addError(context, "mountpoint", "mountpointRequired");
    else if (!PRINTABLE_ASCII_PATTERN.test(mountpoint)) {
      addError(context, "mountpoint", "mountpointInvalid");
    }

    const username = values.username.trim() || null;
    // Basic authentication separates the user name from the password with the first colon.
    if (username?.includes(":")) addError(context, "username", "usernameInvalid");
    if (!username && values.password) addError(context, "username", "usernameRequired");

    const { enabled, isPositionUploadEnabled, password } = values;
    return {
      config: { host, port, mountpoint, username, enabled, isPositionUploadEnabled },
      password,
    };
  });

export type NtripFormValues = z.input<typeof ntripFormSchema>;

/** Returns the form's initial values: the saved settings, or the defaults for a new caster. */
export function createNtripFormValues(settings: NtripSettings | null): NtripFormValues {
  const config = settings?.config;
  return {
    host: config?.host ?? "",
    port: String(config?.port ?? DEFAULT_PORT),
    mountpoint: config?.mountpoint ?? "",
    username: config?.username ?? "",
    password: settings?.password ?? "",
    enabled: config?.enabled ?? true,
    isPositionUploadEnabled: config?.isPositionUploadEnabled ?? false,
  };
}
