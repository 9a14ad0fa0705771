import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/ui/dialog";
import { FormField } from "@/components/ui/form-field";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/hooks/use-formatter";
import { createCursorSpeedSchema } from "@/services/forms/run-form";
import type { SpeedLimits } from "./cursor-speeds";

interface CursorSpeedDialogProps {
  title: string;
  initialText: string;
  unit: string;
  limits: SpeedLimits;
  onSubmit(speed: number): void;
  onClose(): void;
}

export function CursorSpeedDialog(props: CursorSpeedDialogProps): ReactNode {
  const { title, initialText, unit, limits, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createCursorSpeedSchema(limits)),
    defaultValues: { speed: initialText },
  });
  const limitValues = { min: formatInput(limits.min), max: formatInput(limits.max), unit };
  const submitSpeed = handleSubmit(({ speed }) => {
    onSubmit(speed);
    onClose();
  });

  return (
    <Dialog
      title={title}
      confirm={{ label: t("common.done"), onPress: submitSpeed }}
      onCancel={onClose}
    >
      <FormField
        control={control}
        name="speed"
        label={t("runDetail.speed")}
        hint={t("cursors.speedHint", limitValues)}
        errorValues={limitValues}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void submitSpeed()}
        trailing={
          <Text tone="secondary" className="pr-3.5">
            {unit}
          </Text>
        }
      />
    </Dialog>
  );
}
