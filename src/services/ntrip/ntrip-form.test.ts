import {
  casterAddressSchema,
  createNtripFormValues,
  ntripFormSchema,
  type NtripFormValues,
} from "./ntrip-form";

const VALID_VALUES = {
  ...createNtripFormValues(null),
  host: "caster.example",
  mountpoint: "Base",
  username: "driver",
  password: "secret",
};

function parseForm(overrides: Partial<NtripFormValues>) {
  return ntripFormSchema.parse({ ...VALID_VALUES, ...overrides });
}

function getIssues(overrides: Partial<NtripFormValues>) {
  return ntripFormSchema.safeParse({ ...VALID_VALUES, ...overrides }).error?.issues ?? [];
}

test("disables position upload by default", () => {
  expect(parseForm({}).config.isPositionUploadEnabled).toBe(false);
});

test("parses the form values of saved settings to the same settings", () => {
  const settings = parseForm({ port: "80", enabled: false });

  expect(ntripFormSchema.parse(createNtripFormValues(settings))).toEqual(settings);
});

test.each([
  ["  Caster.Example ", "caster.example", 2101],
  ["http://caster.example/", "caster.example", 2101],
  ["NTRIP://caster.example:2102/OTHER", "caster.example", 2102],
  ["caster.example : 80", "caster.example", 80],
  ["ｃａｓｔｅｒ。ｅｘａｍｐｌｅ：８０", "caster.example", 80],
  ["192.0.2.7:2102", "192.0.2.7", 2102],
  ["[2001:db8::1]:2102", "2001:db8::1", 2102],
  ["2001:DB8::1", "2001:db8::1", 2101],
])("reads the host field %j", (text, host, port) => {
  expect(parseForm({ host: text }).config).toMatchObject({ host, port, mountpoint: "Base" });
});

test("takes an empty mountpoint from the pasted URL", () => {
  expect(parseForm({ host: "caster.example/Vrs3", mountpoint: "" }).config.mountpoint).toBe("Vrs3");
});

test("removes spaces and a leading slash from the mountpoint", () => {
  expect(parseForm({ mountpoint: " /Base " }).config.mountpoint).toBe("Base");
});

test("accepts full-width digits in the port", () => {
  expect(parseForm({ port: " ２１０２ " }).config.port).toBe(2102);
});

test("keeps the password exactly as typed", () => {
  expect(parseForm({ password: " clé:１ " }).password).toBe(" clé:１ ");
});

test("accepts a caster without a login", () => {
  expect(parseForm({ username: " ", password: "" }).config.username).toBeNull();
});

test.each([
  ["host", " ", "hostRequired"],
  ["host", "caster example", "hostInvalid"],
  ["host", "ftp://caster.example", "hostInvalid"],
  ["host", "http://", "hostInvalid"],
  ["host", "https://caster.example", "tlsUnsupported"],
  ["host", "ntrip://driver:secret@caster.example", "hostHasLogin"],
  ["host", "caster.example:70000", "portInvalid"],
  ["port", "", "portInvalid"],
  ["port", "0", "portInvalid"],
  ["port", "65536", "portInvalid"],
  ["port", "1e3", "portInvalid"],
  ["mountpoint", "", "mountpointRequired"],
  ["mountpoint", "Base 1", "mountpointInvalid"],
  ["username", "", "usernameRequired"],
  ["username", "driver:1", "usernameInvalid"],
  ["password", "x".repeat(301), "tooLong"],
])("rejects %s %j with %s", (field, text, code) => {
  expect(getIssues({ [field]: text })).toMatchObject([
    { path: [field], message: `ntrip.errors.${code}` },
  ]);
});

describe.each(["host", "port", "mountpoint", "username", "password"] as const)("%s", (field) => {
  test.each(["\r", "\n"])("rejects %j", (lineBreak) => {
    const [issue] = getIssues({ [field]: `${VALID_VALUES[field]}${lineBreak}1` });

    expect(issue).toMatchObject({ path: [field], message: "ntrip.errors.lineBreak" });
  });
});

test("reports all invalid fields together", () => {
  expect(getIssues({ host: "", port: "x", mountpoint: "" })).toHaveLength(3);
});

test("keeps the password out of validation errors", () => {
  expect(JSON.stringify(getIssues({ password: "secret\n" }))).not.toContain("secret");
});

test("validates the address without a mountpoint", () => {
  const address = casterAddressSchema.parse({ ...VALID_VALUES, mountpoint: "" });

  expect(address).toEqual({ host: "caster.example", port: 2101 });
});
