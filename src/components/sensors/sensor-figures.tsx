import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Metric, MetricCard, MetricRow } from "@/components/ui/metric";
import { Notice } from "@/components/ui/notice";
import { useFormatter } from "@/hooks/use-formatter";
import { useLayout } from "@/hooks/use-layout";
import { useSensorTelemetry } from "@/hooks/use-sensor-telemetry";
import { listSensorMetrics, type SensorMetric } from "./sensor-metrics";

interface SensorFiguresProps {
  sensorId: string;
}

function splitIntoRows(metrics: SensorMetric[], columnCount: number): SensorMetric[][] {
  return Array.from({ length: Math.ceil(metrics.length / columnCount) }, (_, rowIndex) =>
    metrics.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Up to four figures. The correction age, once there is one, replaces the satellite count. */
export function SensorFigureSummary({ sensorId }: SensorFiguresProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isCompact } = useLayout();
  const telemetry = useSensorTelemetry(sensorId);
  if (!telemetry) return null;

  const hasCorrections = telemetry.protocol === "gnss" && telemetry.correctionAgeS !== undefined;
  const omittedId = hasCorrections ? "satellites" : "correctionAge";
  const metrics = listSensorMetrics(telemetry, t, formatter).filter(({ id }) => id !== omittedId);
  return splitIntoRows(metrics, isCompact ? 2 : 4).map((row) => (
    <MetricRow key={row[0].id}>
      {row.map(({ id, label, quantity }) => (
        <Metric key={id} label={label} quantity={quantity} />
      ))}
    </MetricRow>
  ));
}

/** Every figure in a card of its own, with advice when the vehicle does not answer. */
export function SensorFigureCards({ sensorId }: SensorFiguresProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isCompact } = useLayout();
  const telemetry = useSensorTelemetry(sensorId);
  if (!telemetry) return null;

  const rows = splitIntoRows(listSensorMetrics(telemetry, t, formatter), isCompact ? 2 : 3);
  return (
    <>
      {rows.map((row) => (
        <MetricRow key={row[0].id}>
          {row.map(({ id, label, quantity }) => (
            <MetricCard key={id} label={label} quantity={quantity} />
          ))}
        </MetricRow>
      ))}
      {telemetry.protocol === "obd" && telemetry.obdStatus === "noData" && (
        <Notice
          icon={KeyRound}
          title={t("sensors.ignitionOff.title")}
          message={t("sensors.ignitionOff.message")}
        />
      )}
    </>
  );
}
