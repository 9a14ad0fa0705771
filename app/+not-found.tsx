import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundScreen } from "@/components/navigation/failure-screens";

export default function UnmatchedRoute(): ReactNode {
  const { t } = useTranslation();
  return <NotFoundScreen title={t("errors.screenNotFound")} />;
}
