import { existsSync, readFileSync } from "node:fs";
import { createReceiverDecoder } from "@/protocols/receiver-decoder";
import type { AccelerometerSample, SpeedSample } from "@/timing/types";
import { parseCsvTable } from "./csv-table";

const CSV_EXTENSION = /\.csv$/i;
/** The payload of a BLE notification at the default MTU. */
const CHUNK_BYTE_COUNT = 20;

interface Recording {
  samples: SpeedSample[];
  accelerometerSamples: AccelerometerSample[];
}

/** An empty speed becomes NaN, which the engine drops as an unknown speed. */
function parseSpeedCsv(bytes: Uint8Array): SpeedSample[] {
  return parseCsvTable(new TextDecoder().decode(bytes), ["speed_mps"]).map((row) => ({
    timeMs: row.timeMs,
    speedMps: row.getNumber("speed_mps") ?? NaN,
    lat: row.getNumber("lat"),
    lon: row.getNumber("lon"),
    accuracyCm: row.getNumber("accuracy_cm"),
  }));
}

function parseAccelerometerCsv(bytes: Uint8Array): AccelerometerSample[] {
  const columns = ["x_mps2", "y_mps2", "z_mps2"];
  return parseCsvTable(new TextDecoder().decode(bytes), columns).map((row) => {
    const [xMps2, yMps2, zMps2] = columns.map((column) => row.getNumber(column) ?? NaN);
    return { timeMs: row.timeMs, xMps2, yMps2, zMps2 };
  });
}

function decodeReceiverBytes(bytes: Uint8Array): SpeedSample[] {
  const decoder = createReceiverDecoder();
  const samples: SpeedSample[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    samples.push(...decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
  if (decoder.getStatus() === undefined) {
    throw new Error(
      "no NMEA, UBX or RaceBox navigation message; a CSV file's name must end in .csv",
    );
  }
  return samples;
}

function parseFile<Result>(filePath: string, parse: (bytes: Uint8Array) => Result): Result {
  try {
    return parse(readFileSync(filePath));
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
  }
}

/** Reads NAME.csv with an optional NAME.accelerometer.csv, or any other file as receiver bytes. */
export function readRecording(filePath: string): Recording {
  if (!CSV_EXTENSION.test(filePath)) {
    return { samples: parseFile(filePath, decodeReceiverBytes), accelerometerSamples: [] };
  }
  const accelerometerPath = filePath.replace(CSV_EXTENSION, ".accelerometer$&");
  return {
    samples: parseFile(filePath, parseSpeedCsv),
    accelerometerSamples: existsSync(accelerometerPath)
      ? parseFile(accelerometerPath, parseAccelerometerCsv)
      : [],
  };
}
