import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import type { RoadSlope } from "@/timing/analysis/slope";
import type { QualityFlag } from "@/timing/types";

interface QualityNoticesProps {
  flags: QualityFlag[];
  slope: RoadSlope | null;
}

export function QualityNotices({ flags, slope }: QualityNoticesProps): ReactNode {
  const { t } = useTranslation();
  const warnings = slope?.isDownhill ? [...flags, "downhill" as const] : flags;
  return warnings.map((warning) => (
    <Notice
      key={warning}
      icon={TriangleAlert}
      title={t(`runDetail.warnings.${warning}.title`)}
      message={t(`runDetail.warnings.${warning}.message`)}
    />
  ));
}
