import { encodeNtripRequest, encodePositionUpload, type NtripRequest } from "./ntrip-request";

function encodeAsText(overrides: Partial<NtripRequest>) {
  const request = { host: "caster.example", port: 2101, mountpoint: "BASE", ...overrides };
  return Buffer.from(encodeNtripRequest(request)).toString();
}

test("encodes an HTTP/1.0 request with Basic authentication", () => {
  expect(encodeAsText({ credentials: { username: "user", password: "secret" } })).toBe(
    "GET /BASE HTTP/1.0\r\nHost: caster.example:2101\r\nUser-Agent: NTRIP Splitline/1.0\r\n" +
      "Accept: */*\r\nAuthorization: Basic dXNlcjpzZWNyZXQ=\r\n\r\n",
  );
});

test("omits the Authorization header without credentials", () => {
  expect(encodeAsText({})).not.toContain("Authorization");
});

test("encodes a non-ASCII password as UTF-8", () => {
  const request = encodeAsText({ credentials: { username: "user", password: "clé速度" } });

  expect(request).toContain(`Basic ${Buffer.from("user:clé速度").toString("base64")}\r\n`);
});

test("puts an IPv6 host in brackets", () => {
  expect(encodeAsText({ host: "2001:db8::1" })).toContain("Host: [2001:db8::1]:2101\r\n");
});

test.each(["$GPGGA,1*4B", "$GPGGA,1*4B\r\n"])("terminates %j with one CR LF", (sentence) => {
  expect(Buffer.from(encodePositionUpload(sentence)).toString()).toBe("$GPGGA,1*4B\r\n");
});
