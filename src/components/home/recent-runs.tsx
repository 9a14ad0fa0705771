import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RunRow } from "@/components/runs/run-row";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { SectionHeader } from "@/components/ui/section-header";
import { useRecentRuns } from "@/hooks/use-run-statistics";

export function RecentRuns({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: runs, isError, refetch } = useRecentRuns(vehicleId);
  if (isError) {
    return (
      <Notice
        icon={CircleAlert}
        tone="destructive"
        title={t("errors.loadFailed")}
        actions={[{ label: t("common.retry"), onPress: refetch }]}
      />
    );
  }
  if (!runs) return null;
  if (runs.length === 0) {
    return (
      <ListRow
        leading={<IconTile icon={Timer} />}
        title={t("home.firstRunTitle")}
        subtitle={t("home.firstRunMessage")}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t("home.recentRuns")}
        trailing={
          <Button
            label={t("home.viewAll")}
            variant="link"
            size="small"
            className="-my-3 -mr-3.5"
            onPress={() => router.navigate("/results")}
          />
        }
      />
      {runs.map((run) => (
        <RunRow key={run.id} run={run} />
      ))}
    </>
  );
}
