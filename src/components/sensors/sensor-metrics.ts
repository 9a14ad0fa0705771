import type { TFunction } from "i18next";
import type { Formatter, Quantity } from "@/i18n/formatter";
import type { SensorTelemetry } from "@/services/sensors/types";

export interface SensorMetric {
  id: "vehicle" | "fix" | "accuracy" | "rate" | "satellites" | "correctionAge";
  label: string;
  quantity: Quantity | null;
}

/** Returns every figure of the sensor's protocol, with a null quantity where none is reported. */
export function listSensorMetrics(
  telemetry: SensorTelemetry,
  t: TFunction,
  { formatNumber, getAccuracy, getRate }: Formatter,
): SensorMetric[] {
  function createMetric(id: SensorMetric["id"], quantity: Quantity | null): SensorMetric {
    return { id, label: t(`sensors.metrics.${id}`), quantity };
  }

  const { sampleRateHz } = telemetry;
  const rate = createMetric("rate", sampleRateHz > 0 ? getRate(sampleRateHz) : null);
  if (telemetry.protocol === "obd") {
    return [createMetric("vehicle", { value: t(`sensors.obd.${telemetry.obdStatus}`) }), rate];
  }

  const { fixType, accuracyCm, isAccuracyEstimated, satelliteCount, correctionAgeS } = telemetry;
  return [
    createMetric("fix", { value: t(`sensors.fixTypes.${fixType}`) }),
    {
      id: "accuracy",
      label: t(`sensors.metrics.${isAccuracyEstimated ? "estimatedAccuracy" : "accuracy"}`),
      quantity: accuracyCm === undefined ? null : getAccuracy(accuracyCm),
    },
    rate,
    createMetric(
      "satellites",
      satelliteCount === undefined ? null : { value: formatNumber(satelliteCount) },
    ),
    createMetric(
      "correctionAge",
      correctionAgeS === undefined
        ? null
        : { value: formatNumber(correctionAgeS, 1), unit: t("units.seconds") },
    ),
  ];
}
