import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { LoadingState } from "@/components/ui/screen-states";
import { useSourceTable } from "@/hooks/use-ntrip-source-table";
import type { TcpAddress } from "@/services/device/network";
import { MountpointList, type MountpointChoice } from "./mountpoint-list";

/** Downloads and lists the mountpoints of the caster at `address`. */
export function SourceTable({
  address,
  ...choice
}: MountpointChoice & { address: TcpAddress }): ReactNode {
  const { t } = useTranslation();
  const { result, reload } = useSourceTable(address);
  if (!result) return <LoadingState />;
  if (result.status === "loaded") {
    return <MountpointList mountpoints={result.mountpoints} {...choice} />;
  }
  if (result.cause === "cancelled") return null;
  return (
    <Notice
      icon={TriangleAlert}
      title={t("ntrip.mountpoints.loadFailed")}
      message={t(`ntrip.mountpoints.failures.${result.cause}`)}
      actions={[{ label: t("common.retry"), onPress: reload }]}
    />
  );
}
