import Info from "lucide-react-native/icons/info";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { CardGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { Run } from "@/database/schema";
import { useFormatter } from "@/hooks/use-formatter";
import { roundUpUncertaintyMs } from "@/i18n/formatter";

const EXCLUDED_ERRORS = ["wheelSlip", "tireSize", "receiverFiltering"] as const;

/** Shows the 95 % interval of a run's time, and explains it when pressed. */
export function UncertaintyButton({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, formatUncertainty, getDuration } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  if (run.uncertaintyMs === null) return null;

  const marginMs = roundUpUncertaintyMs(run.uncertaintyMs);
  const margin = getDuration(marginMs);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t("uncertainty.label", { margin: formatQuantity(margin) })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-1.5 active:opacity-70"
      >
        <Text variant="row" tone="secondary" isTabular>
          {formatUncertainty(run.uncertaintyMs)}
        </Text>
        <Icon icon={Info} tone="label" size={16} />
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t("uncertainty.title")}>
        <Text tone="secondary" className="px-1">
          {t("uncertainty.explanation", {
            min: formatQuantity(getDuration(Math.max(0, run.durationMs - marginMs))),
            max: formatQuantity(getDuration(run.durationMs + marginMs)),
          })}
        </Text>
        <SectionHeader title={t("uncertainty.excluded")} />
        <CardGroup>
          {EXCLUDED_ERRORS.map((name) => (
            <ListRow
              key={name}
              isPlain
              title={t(`uncertainty.${name}.title`)}
              subtitle={t(`uncertainty.${name}.message`)}
            />
          ))}
        </CardGroup>
      </Sheet>
    </>
  );
}
