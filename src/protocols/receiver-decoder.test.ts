import * as fc from "fast-check";
import {
  encodeUbxFrame,
  formatGga,
  formatGst,
  formatRmc,
  formatSatelliteSentences,
  formatSentence,
  formatVtg,
  type ReceiverEpoch,
} from "../../dev/sensors/receiver-messages";
import {
  chunkSizesArbitrary,
  createNoiseArbitrary,
  joinBytes,
  PROPERTY_OPTIONS,
  splitBySizes,
} from "../../test/support/byte-arbitraries";
import type { ConsoleLine } from "./console-line";
import { createReceiverDecoder } from "./receiver-decoder";
import { computeUbxChecksum, NAV_PVT, RACEBOX_DATA } from "./ubx";

type Message = Uint8Array | string;

const NOON_MS = Date.UTC(2027, 0, 9, 12);
const RMC = "$GNRMC,235959.90,A,4807.0380000,N,01131.0000000,E,53.996,84.40,311226,,,R,V*1E\r\n";
const GGA =
  "$GNGGA,235959.90,4807.0380000,N,01131.0000000,E,4,12,0.58,545.412,M,46.900,M,1.0,0000*64\r\n";
const GST = "$GNGST,235959.90,12,0.020,0.010,45,0.012,0.016,0.030*47\r\n";
const NO_FIX_RMC = "$GNRMC,,V,,,,,,,,,,N,V*37\r\n";
/** The example packet from RaceBox's protocol documentation. */
const RACEBOX_EXAMPLE = Buffer.from(
  "b562ff015000a0e70c07e607010a08330837190000002aad4d0e0301ea0bc693" +
    "e10d3b376f19618c09000f0109009c0300002c0700002300000000000000d000" +
    "000088a9dd002c010059fdff7100ce032fff5600fcff06db",
  "hex",
);

function createEpoch(offsetMs: number, overrides: Partial<ReceiverEpoch> = {}): ReceiverEpoch {
  const position = { lat: 48.1173, lon: 11.5167, altitudeM: 545, headingDeg: 84 };
  const fix = { fixType: "3d", satelliteCount: 12, accuracyCm: 100 } as const;
  return { epochMs: NOON_MS + offsetMs, speedMps: 10, ...position, ...fix, ...overrides };
}

function createEpochs(epochCount: number, startOffsetMs = 0): ReceiverEpoch[] {
  return Array.from({ length: epochCount }, (_, index) =>
    createEpoch(startOffsetMs + index * 100, { speedMps: index }),
  );
}

const encodeNavPvt = (epoch: ReceiverEpoch) => encodeUbxFrame(NAV_PVT, epoch);
const encodeRaceBox = (epoch: ReceiverEpoch) => encodeUbxFrame(RACEBOX_DATA, epoch);

function decodeMessages(...messages: Message[]) {
  const decoder = createReceiverDecoder();
  const samples = decoder.decode(joinBytes(messages));
  const intervalsMs = samples.slice(1).map(({ timeMs }, index) => timeMs - samples[index].timeMs);
  return { samples, intervalsMs, status: decoder.getStatus() };
}

/** Returns a copy of `frame` with payload bytes replaced and a valid checksum. */
function patchPayload(frame: Uint8Array, offset: number, bytes: number[]): Uint8Array {
  const patchedFrame = Uint8Array.from(frame);
  patchedFrame.set(bytes, 6 + offset);
  patchedFrame.set(computeUbxChecksum(patchedFrame), frame.length - 2);
  return patchedFrame;
}

describe("NMEA", () => {
  test("combines RMC, GGA and GST to one sample", () => {
    expect(decodeMessages(GGA, GST, RMC).samples).toEqual([
      {
        timeMs: 86_399_900,
        speedMps: expect.closeTo(100 / 3.6, 3),
        lat: expect.closeTo(48.1173, 7),
        lon: expect.closeTo(11.5166667, 7),
        accuracyCm: expect.closeTo(2),
        isAccuracyEstimated: false,
        fixType: "fixed",
        altitudeM: 545.412,
        verticalAccuracyCm: 3,
        headingDeg: 84.4,
        satelliteCount: 12,
      },
    ]);
  });

  test.each([
    ["a BeiDou talker", formatSentence("BDRMC,120000.0,A,4807.038,N,01131.000,E,10,84,090127,,,A")],
    ["11 fields", formatSentence("GPRMC,120000,A,4807.038,N,01131.000,E,010.0,,090127,,")],
    ["a lower-case checksum", RMC.replace("*1E", "*1e")],
    ["no line ending", RMC.trim()],
    ["a doubled start character", `$${RMC}`],
    ["a truncated sentence before it", RMC.slice(0, 30) + RMC],
    ["binary bytes around it", `\xd3\x00$\r\n\xb5\x62\x02\x15*${RMC}\x00`],
    ["an unterminated line before it", `$GNRMC,${"9".repeat(100_000)}${RMC}`],
  ])("accepts RMC with %s", (_, text) => {
    expect(decodeMessages(text).samples).toHaveLength(1);
  });

  test.each([
    ["a bad checksum", RMC.replace("53.996", "93.996")],
    ["no checksum", RMC.replace("*1E", "")],
    ["status V", formatSentence("GPRMC,120000,V,4807.038,N,01131.000,E,10,84,090127,,,A")],
    ["dead reckoning", formatSentence("GPRMC,120000,A,4807.038,N,01131.000,E,10,84,090127,,,E")],
    ["an empty speed", formatSentence("GPRMC,120000,A,4807.038,N,01131.000,E,,84,090127,,,A")],
    ["an empty time", formatSentence("GPRMC,,A,4807.038,N,01131.000,E,10,84,090127,,,A")],
    ["a proprietary address", formatSentence("PGRMC,120000,A,4807.038,N,01131.000,E,10,84,,,")],
  ])("skips RMC with %s", (_, text) => {
    expect(decodeMessages(text).samples).toEqual([]);
  });

  test("reads southern and western coordinates as negative", () => {
    const [sample] = decodeMessages(formatRmc(createEpoch(0, { lat: -27.2, lon: -93.7 }))).samples;

    expect(sample).toMatchObject({ lat: expect.closeTo(-27.2), lon: expect.closeTo(-93.7) });
  });

  test.each([
    [1, "3d", 200],
    [2, "3d", 120],
    [5, "float", 50],
    [4, "fixed", 3],
  ])(
    "without GST, GGA quality %d is a %s fix with an estimate of %d cm",
    (quality, fixType, accuracyCm) => {
      const gga = formatSentence(`GPGGA,235959.90,4807.038,N,01131.000,E,${quality},09,0.8,,,,,,`);

      const [sample] = decodeMessages(gga, RMC).samples;

      expect(sample).toMatchObject({ fixType, accuracyCm, isAccuracyEstimated: true });
    },
  );

  test("does not attach GGA and GST from 3 s earlier", () => {
    const oldEpoch = createEpoch(0, { fixType: "fixed" });

    const { samples } = decodeMessages(
      formatGga(oldEpoch),
      formatGst(oldEpoch),
      formatRmc(createEpoch(3000)),
    );

    expect(samples).toMatchObject([{ fixType: "3d", accuracyCm: undefined }]);
  });

  test.each([
    ["RMC, VTG, GGA", [formatRmc, formatVtg, formatGga]],
    ["GGA, VTG, RMC", [formatGga, formatVtg, formatRmc]],
    ["VTG, GGA, RMC", [formatVtg, formatGga, formatRmc]],
    ["two talkers", [formatGga, formatGga, formatVtg, formatVtg, formatRmc, formatRmc]],
  ])("emits one sample per epoch for %s", (_, formatters) => {
    const messages = createEpochs(100).flatMap((epoch) =>
      formatters.map((format) => format(epoch)),
    );

    expect(decodeMessages(...messages).intervalsMs).toEqual(Array(99).fill(100));
  });

  test("uses VTG when the receiver sends no RMC", () => {
    const messages = createEpochs(4).map((epoch) => formatGga(epoch) + formatVtg(epoch));

    const speedsMps = decodeMessages(...messages).samples.map(({ speedMps }) => speedMps);

    expect(speedsMps).toEqual([1, 2, 3].map((speedMps) => expect.closeTo(speedMps)));
  });

  test("uses VTG when RMC is slower", () => {
    const messages = createEpochs(100).map(
      (epoch, index) => (index % 10 ? "" : formatRmc(epoch)) + formatVtg(epoch) + formatGga(epoch),
    );

    expect(decodeMessages(...messages).intervalsMs.slice(-90)).toEqual(Array(90).fill(100));
  });

  test("does not fill lost RMC sentences with VTG at the previous epoch's time", () => {
    const messages = createEpochs(30).map((epoch, index) => {
      const isRmcLost = index >= 20 && index < 23;
      return (isRmcLost ? "" : formatRmc(epoch)) + formatVtg(epoch) + formatGga(epoch);
    });

    const { samples } = decodeMessages(...messages);

    expect(samples.map(({ speedMps }) => Math.round(speedMps) * 100)).toEqual(
      samples.map(({ timeMs }) => timeMs - samples[0].timeMs),
    );
  });
});

describe("UBX", () => {
  test("decodes RaceBox's example packet", () => {
    expect(decodeMessages(RACEBOX_EXAMPLE).samples).toEqual([
      {
        timeMs: Date.UTC(1970, 0, 1, 8, 51, 8, 240),
        speedMps: 0.035,
        lat: 42.6719035,
        lon: 23.2887238,
        accuracyCm: 92.4,
        isAccuracyEstimated: false,
        fixType: "3d",
        altitudeM: 590.095,
        verticalAccuracyCm: 183.6,
        headingDeg: 0,
        satelliteCount: 11,
      },
    ]);
  });

  test("reads NAV-PVT ground speed at payload offset 60", () => {
    const frame = patchPayload(encodeNavPvt(createEpoch(0)), 60, [0x39, 0x30, 0, 0]);

    expect(decodeMessages(frame).samples[0].speedMps).toBe(12.345);
  });

  test.each([
    [0x01, "3d"],
    [0x43, "float"],
    [0x83, "fixed"],
  ])("reads fix flags %d as %s", (flags, fixType) => {
    const frame = patchPayload(encodeNavPvt(createEpoch(0)), 21, [flags]);

    expect(decodeMessages(frame).samples).toMatchObject([{ fixType }]);
  });

  test.each([
    ["a 2D fix", patchPayload(RACEBOX_EXAMPLE, 20, [2])],
    ["a cleared fix-valid flag", patchPayload(RACEBOX_EXAMPLE, 21, [0])],
    ["a bad checksum", Uint8Array.from(RACEBOX_EXAMPLE).fill(1, 54, 55)],
  ])("skips a frame with %s", (_, frame) => {
    expect(decodeMessages(frame).samples).toEqual([]);
  });

  test("omits coordinates that are flagged invalid", () => {
    const [sample] = decodeMessages(patchPayload(RACEBOX_EXAMPLE, 66, [1])).samples;

    expect(sample).not.toHaveProperty("lat");
  });

  test("subtracts negative nanoseconds", () => {
    const minusOneMillisecond = [0xc0, 0xbd, 0xf0, 0xff];
    const frame = patchPayload(encodeNavPvt(createEpoch(0)), 16, minusOneMillisecond);

    expect(decodeMessages(frame).samples[0].timeMs).toBe(12 * 3_600_000 - 1);
  });
});

describe("time", () => {
  test.each([
    ["NMEA", [formatRmc]],
    ["UBX", [encodeNavPvt]],
    ["NMEA then UBX", [formatRmc, encodeNavPvt]],
    ["UBX then NMEA", [encodeNavPvt, formatRmc]],
  ])("%s advances evenly across the end of the GPS week and midnight", (_, encoders) => {
    // The epochs start on a Saturday at 23:59:40 UTC. The GPS week ends at 23:59:42.
    const epochs = createEpochs(300, 12 * 3_600_000 - 20_000);

    const messages = epochs.flatMap((epoch) => encoders.map((encode) => encode(epoch)));

    expect(decodeMessages(...messages).intervalsMs).toEqual(Array(299).fill(100));
  });

  test("treats times that differ only by NMEA's resolution as one epoch", () => {
    const epoch = createEpoch(125);

    expect(decodeMessages(formatRmc(epoch), encodeNavPvt(epoch)).samples).toHaveLength(1);
  });

  test("drops an epoch that arrives late", () => {
    const messages = [0, 200, 100, 300].map((offsetMs) => formatRmc(createEpoch(offsetMs)));

    expect(decodeMessages(...messages).intervalsMs).toEqual([200, 100]);
  });

  test("turns a backward clock correction into a gap", () => {
    const messages = [0, -3000, -2900].map((offsetMs) => formatRmc(createEpoch(offsetMs)));

    expect(decodeMessages(...messages).intervalsMs).toEqual([3000, 100]);
  });
});

describe("status", () => {
  test("is undefined until a navigation message arrives", () => {
    expect(decodeMessages("ELM327 v1.5\r>").status).toBeUndefined();
  });

  test.each([
    ["RMC", NO_FIX_RMC],
    ["GGA", formatSentence("GPGGA,,,,,,0,03,99.9,,,,,,")],
    ["UBX", encodeRaceBox(createEpoch(0, { fixType: "none" }))],
  ])("reports no fix from %s", (_, message) => {
    expect(decodeMessages(message).status).toMatchObject({ fixType: "none" });
  });

  test("reports satellites and correction age", () => {
    expect(decodeMessages(GGA).status).toMatchObject({ satelliteCount: 12, correctionAgeS: 1 });
  });

  test("keeps the last GGA sentence that had a fix", () => {
    const { status } = decodeMessages(GGA, formatGga(createEpoch(0, { fixType: "none" })));

    expect(status?.ggaSentence).toBe(GGA.trim());
  });

  test("follows NMEA after UBX has stopped", () => {
    const frame = encodeNavPvt(createEpoch(0, { fixType: "fixed" }));

    expect(decodeMessages(frame, formatRmc(createEpoch(3000))).status?.fixType).toBe("3d");
  });
});

test("the console lists every sentence type, bad checksums and UBX messages", () => {
  const decoder = createReceiverDecoder();
  const lines: ConsoleLine[] = [];
  decoder.setConsoleListener((line) => lines.push(line));

  decoder.decode(joinBytes([formatSentence("GPTXT,01"), "$GNRMC,1*00\r\n", RACEBOX_EXAMPLE]));

  expect(lines).toEqual([
    { kind: "received", text: formatSentence("GPTXT,01").trim() },
    { kind: "invalid", text: "$GNRMC,1*00" },
    { kind: "received", text: "RACEBOX-DATA fix=3d sats=11 speed=0.035m/s" },
  ]);
});

describe("properties", () => {
  const encoders = [formatRmc, formatVtg, formatGga, formatGst, encodeNavPvt, encodeRaceBox];
  const noiseArbitrary = createNoiseArbitrary([
    ...createEpochs(5).flatMap((epoch) => encoders.map((encode) => encode(epoch))),
    formatSatelliteSentences(["GP"]),
  ]);

  function decodeChunks(chunks: Uint8Array[], hasConsole = true) {
    const decoder = createReceiverDecoder();
    const lines: ConsoleLine[] = [];
    if (hasConsole) decoder.setConsoleListener((line) => lines.push(line));
    const samples = chunks.flatMap((chunk) => decoder.decode(chunk));
    return { samples, lines, status: decoder.getStatus() };
  }

  test("gives the same output for any chunking", () => {
    const property = fc.property(
      noiseArbitrary,
      chunkSizesArbitrary,
      fc.boolean(),
      (bytes, sizes, hasConsole) => {
        expect(decodeChunks(splitBySizes(bytes, sizes), hasConsole)).toEqual(
          decodeChunks([bytes], hasConsole),
        );
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("emits only finite speeds at increasing times for arbitrary bytes and fields", () => {
    const field = fc.oneof(
      fc.constantFrom("", "A", "120000", "-1", "1e999", "NaN"),
      fc.double().map(String),
    );
    const sentence = fc
      .tuple(
        fc.constantFrom("RMC", "GGA", "VTG", "GST"),
        fc.array(field, { maxLength: 15, size: "max" }),
      )
      .map(([type, fields]) => formatSentence(`GN${type},${fields.join(",")}`));
    const frame = fc
      .uint8Array({ minLength: 20, maxLength: 20 })
      .map((bytes) => patchPayload(RACEBOX_EXAMPLE, 0, [...bytes]));
    const property = fc.property(
      fc.array(fc.oneof(noiseArbitrary, sentence, frame)),
      (messages) => {
        const { samples, intervalsMs } = decodeMessages(...messages);

        expect(samples.every(({ speedMps }) => speedMps >= 0 && speedMps < Infinity)).toBe(true);
        expect(intervalsMs.every((intervalMs) => intervalMs > 0)).toBe(true);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ["NMEA", formatRmc],
    ["NAV-PVT", encodeNavPvt],
    ["RaceBox", encodeRaceBox],
  ])("loses no %s frame after arbitrary bytes", (_, encode) => {
    const messages = createEpochs(5, 60_000).map((epoch) => encode(epoch));
    const property = fc.property(noiseArbitrary, (noise) => {
      const { samples } = decodeMessages(noise, ...messages);

      expect(samples.slice(-5).map(({ speedMps }) => Math.round(speedMps))).toEqual([
        0, 1, 2, 3, 4,
      ]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
