import type { SpeedSample } from "@/timing/types";
import type { SensorSource } from "../device/bluetooth";
import type { Clock } from "../device/system";
import { createSpeedEmitter } from "../speed-source";
import { createConsoleBuffer } from "./console-buffer";
import { startObdDriver } from "./obd-driver";
import type { ProtocolDriver } from "./protocol-driver";
import { startProtocolProbe, type ProbeResult, type ProtocolProbe } from "./protocol-probe";
import { createRateMeter } from "./rate-meter";
import { createReceiverDriver } from "./receiver-driver";
import type { ConnectionFailure, SensorConnection, SensorKind, SensorTelemetry } from "./types";

const TELEMETRY_INTERVAL_MS = 500;

export interface SensorLinkOptions {
  sensorSource: SensorSource;
  clock: Clock;
  bleId: string;
  /** The stored or guessed kind. A known RTK receiver stays one while it has no corrections. */
  knownKind: SensorKind | null;
  onConnect(connection: SensorConnection, kind: SensorKind): void;
  onKindChange(kind: SensorKind): void;
  onTelemetry(telemetry: SensorTelemetry): void;
  /** Called at most once, after everything is released, and never after the link is closed. */
  onFailure(cause: ConnectionFailure): void;
}

/** Makes one connection to a sensor and identifies it. Returns a function that closes it. */
export function openSensorLink(options: SensorLinkOptions): () => void {
  const { clock, knownKind } = options;
  const emitter = createSpeedEmitter({ isConnected: () => !isClosed });
  const rateMeter = createRateMeter(clock);
  const consoleBuffer = createConsoleBuffer((listener) => driver?.setConsoleListener(listener));
  let kind: SensorKind = knownKind === "rtk" ? "rtk" : "gnss";
  let probe: ProtocolProbe | undefined;
  let driver: ProtocolDriver | undefined;
  let telemetryTimer: ReturnType<typeof setInterval> | undefined;
  let isClosed = false;

  const link = options.sensorSource.connect(options.bleId, {
    onOpen() {
      probe = startProtocolProbe({
        link,
        isObdExpected: knownKind === "obd",
        onResult: startDriver,
      });
    },
    onData: (bytes) => (driver ?? probe)?.handleData(bytes),
    onClose: failLink,
  });

  function startDriver(result: ProbeResult): void {
    if (result.protocol === "unknown") return failLink("unrecognized");
    if (result.protocol === "obd") kind = "obd";
    const driverOptions = { link, clock, onSample: handleSample };
    const activeDriver =
      result.protocol === "obd"
        ? startObdDriver({ ...driverOptions, onUnresponsive: () => failLink("noResponse") })
        : createReceiverDriver({ ...driverOptions, decoder: result.decoder });
    driver = activeDriver;

    const publishTelemetry = (): void =>
      options.onTelemetry({ ...activeDriver.getStatus(), sampleRateHz: rateMeter.getRateHz() });
    telemetryTimer = setInterval(publishTelemetry, TELEMETRY_INTERVAL_MS);
    publishTelemetry();
    options.onConnect(createConnection(activeDriver), kind);
  }

  function handleSample(sample: SpeedSample): void {
    rateMeter.addSampleTime(sample.timeMs);
    if (kind === "gnss" && (sample.fixType === "float" || sample.fixType === "fixed")) {
      kind = "rtk";
      options.onKindChange(kind);
    }
    emitter.emitSample(sample);
  }

  function createConnection({
    writeCorrections,
    getGgaSentence,
  }: ProtocolDriver): SensorConnection {
    return {
      speedSource: {
        get kind() {
          return kind;
        },
        subscribe: emitter.subscribe,
      },
      subscribeToConsole: consoleBuffer.subscribe,
      writeCorrections,
      getGgaSentence,
    };
  }

  function closeLink(): void {
    if (isClosed) return;
    isClosed = true;
    clearInterval(telemetryTimer);
    probe?.stop();
    driver?.stop();
    consoleBuffer.dispose();
    link.close();
    emitter.emitDisconnect();
  }

  function failLink(cause: ConnectionFailure): void {
    closeLink();
    options.onFailure(cause);
  }

  return closeLink;
}
