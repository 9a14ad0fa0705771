import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CreateBackupCard } from "@/components/backup/create-backup-card";
import { RestoreBackupCard } from "@/components/backup/restore-backup-card";
import { BackButton, Header } from "@/components/navigation/header";
import { Card } from "@/components/ui/card";
import { Metric, MetricRow } from "@/components/ui/metric";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/hooks/use-formatter";
import { useVehicles } from "@/hooks/use-vehicles";

export default function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const vehicles = useVehicles();
  const runCount = vehicles.reduce((count, vehicle) => count + vehicle.runCount, 0);
  return (
    <Screen header={<Header title={t("backup.title")} leading={<BackButton />} />}>
      <ScreenScrollView>
        <Card isHero className="gap-3">
          <MetricRow>
            <Metric label={t("home.runs")} quantity={{ value: formatNumber(runCount) }} />
            <Metric
              label={t("navigation.vehicles")}
              quantity={{ value: formatNumber(vehicles.length) }}
            />
          </MetricRow>
          <Text variant="caption" className="text-center">
            {t("backup.noCloudCopy")}
          </Text>
        </Card>
        <CreateBackupCard />
        <RestoreBackupCard />
      </ScreenScrollView>
    </Screen>
  );
}
