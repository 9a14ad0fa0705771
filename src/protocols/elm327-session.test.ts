import { parseElm327Reply } from "./elm327-replies";
import { runElm327Session, type ObdStatus } from "./elm327-session";

/** The lines before one prompt, or undefined for a timeout. */
type ScriptedReply = string[] | undefined;

const SPEED_50_KMH = ["7E803410D32"];
const NO_DATA = ["NO DATA"];
const INITIALIZATION_REPLIES = [
  ["ELM327 v1.5"],
  ...Array(5).fill(["OK"]),
  ["SEARCHING...", "7E8064100BE3FA813"],
];

function runSession(replies: ScriptedReply[]) {
  const speedsKmh: number[] = [];
  let status: ObdStatus | undefined;
  const session = runElm327Session({
    onSample: ({ speedMps }) => speedsKmh.push(Math.round(speedMps * 3.6)),
    onStatus: (nextStatus) => (status = nextStatus),
  });
  const steps = [session.next()];
  for (const lines of replies) {
    steps.push(session.next(lines && { ...parseElm327Reply(lines), timeMs: steps.length }));
  }
  const commands = steps.map(({ value }) => value?.command);
  return { speedsKmh, status, commands, lastStep: steps[steps.length - 1] };
}

/** Returns the session's outcome, without the commands of the first initialization. */
function runPolls(...replies: ScriptedReply[]) {
  const result = runSession([...INITIALIZATION_REPLIES, ...replies]);
  return { ...result, commands: result.commands.slice(INITIALIZATION_REPLIES.length) };
}

describe("initialization", () => {
  test("resets, configures, searches for the protocol and then polls", () => {
    expect(runSession(INITIALIZATION_REPLIES).commands).toEqual([
      "ATZ",
      "ATE0",
      "ATL0",
      "ATS0",
      "ATH1",
      "ATSP0",
      "0100",
      "010D",
    ]);
  });

  test("works on a clone that rejects every setting", () => {
    const replies = [["OBDII"], ...Array(5).fill(["?"]), ["0100", "41 00 BE 3F A8 13"]];

    expect(runSession([...replies, ["010D", "41 0D 32"]]).speedsKmh).toEqual([50]);
  });

  test("starts again after a delay when the vehicle does not answer", () => {
    const replies = [...INITIALIZATION_REPLIES.slice(0, -1), ["SEARCHING...", "UNABLE TO CONNECT"]];

    expect(runSession(replies)).toMatchObject({
      status: "noData",
      lastStep: { value: { command: "ATZ", delayMs: 2000 } },
    });
  });

  test("ends after three unanswered resets", () => {
    expect(runSession([undefined, undefined, undefined]).lastStep.done).toBe(true);
  });
});

describe("several ECUs", () => {
  const THREE_LINES = ["7E903410D33", "7E8037F0112", "7E803410D32"];

  test("give one sample per poll, from the same ECU in any order", () => {
    const { speedsKmh } = runPolls(THREE_LINES, [...THREE_LINES].reverse(), THREE_LINES);

    expect(speedsKmh).toEqual([50, 50, 50]);
  });

  test("give no sample when only another ECU answers", () => {
    expect(runPolls(THREE_LINES, ["7E903410D33"]).speedsKmh).toEqual([50]);
  });

  test("are all counted in the suffix", () => {
    expect(runPolls(THREE_LINES).commands).toEqual(["010D", "010D3"]);
  });
});

describe("response-count suffix", () => {
  test("is kept when the adapter accepts it", () => {
    expect(runPolls(SPEED_50_KMH, SPEED_50_KMH).commands).toEqual(["010D", "010D1", "010D1"]);
  });

  test.each(["?", "NO DATA"])("is dropped for good after %j", (reply) => {
    const { commands } = runPolls(SPEED_50_KMH, [reply], SPEED_50_KMH, SPEED_50_KMH);

    expect(commands).toEqual(["010D", "010D1", "010D", "010D", "010D"]);
  });

  test("is not tried again after it silenced the adapter", () => {
    const { commands } = runPolls(SPEED_50_KMH, undefined, ...INITIALIZATION_REPLIES, SPEED_50_KMH);

    expect(commands.at(-1)).toBe("010D");
  });

  test("returns after a failed poll once it has worked", () => {
    const { commands } = runPolls(SPEED_50_KMH, SPEED_50_KMH, NO_DATA, SPEED_50_KMH);

    expect(commands.slice(-2)).toEqual(["010D", "010D1"]);
  });
});

describe("recovery", () => {
  test.each(["NO DATA", "STOPPED", "CAN ERROR"])(
    "%j gives no sample and polling continues",
    (reply) => {
      expect(runPolls(SPEED_50_KMH, [reply], SPEED_50_KMH).speedsKmh).toEqual([50, 50]);
    },
  );

  test("reports no data after five failed polls", () => {
    expect(runPolls(SPEED_50_KMH, ...Array(5).fill(NO_DATA)).status).toBe("noData");
  });

  test("streams again when the ignition comes back on", () => {
    const result = runPolls(...Array(5).fill(NO_DATA), ...INITIALIZATION_REPLIES, SPEED_50_KMH);

    expect(result).toMatchObject({ status: "streaming", speedsKmh: [50] });
  });

  test.each([[["LV RESET"]], [["ERR94"]], [["ELM327 v1.5"]], [undefined]])(
    "initializes again at once after %j",
    (reply) => {
      expect(runPolls(SPEED_50_KMH, reply)).toMatchObject({
        status: "initializing",
        lastStep: { value: { command: "ATZ", delayMs: 0 } },
      });
    },
  );
});
