import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/ui/dialog";
import { FormField } from "@/components/ui/form-field";
import { FieldError } from "@/components/ui/text-field";
import type { Run } from "@/database/schema";
import { useSaveRunText } from "@/hooks/use-run-detail";
import { useSingleFlight } from "@/hooks/use-single-flight";
import { getErrorCause } from "@/services/error-cause";
import {
  createRunTextSchema,
  MAX_RUN_TEXT_LENGTHS,
  type RunTextField,
} from "@/services/forms/run-form";

/** A longer note scrolls inside its field, so the buttons stay above the keyboard. */
const VISIBLE_NOTE_LINE_COUNT = 5;

interface RunTextDialogProps {
  run: Run;
  field: RunTextField;
  onClose(): void;
}

/** Edits a run's name or note. It stays open after a failed write, and asks before discarding. */
export function RunTextDialog({ run, field, onClose }: RunTextDialogProps): ReactNode {
  const { t } = useTranslation();
  const saveText = useSaveRunText(run.id, field);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createRunTextSchema(field)),
    mode: "onChange",
    defaultValues: { text: run[field] ?? "" },
  });
  const submitText = useSingleFlight(
    handleSubmit(({ text }) => saveText.mutateAsync(text).then(onClose, () => undefined)),
  );
  const { isDirty } = formState;

  // Both branches render the same Dialog instance: iOS cannot replace one modal with another.
  if (isConfirmingDiscard) {
    return (
      <Dialog
        title={t("discard.title")}
        message={t("discard.message")}
        confirm={{ label: t("discard.confirm"), variant: "destructive", onPress: onClose }}
        cancelLabel={t("runText.keepEditing")}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Dialog
      title={t(field === "note" && !run.note ? "runText.addNote" : `runText.${field}.title`)}
      confirm={{ label: t("common.save"), isBusy: saveText.isPending, onPress: submitText }}
      onCancel={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <FormField
        control={control}
        name="text"
        label={t(`runText.${field}.label`)}
        placeholder={t(`runText.${field}.placeholder`)}
        errorValues={{ max: MAX_RUN_TEXT_LENGTHS[field] }}
        autoFocus
        {...(field === "note"
          ? { multiline: true, numberOfLines: VISIBLE_NOTE_LINE_COUNT }
          : { onSubmitEditing: () => void submitText() })}
      />
      {/* The toast that reports the failure is behind the dialog. */}
      {saveText.error && (
        <FieldError message={t("errors.saveFailed", { cause: getErrorCause(saveText.error) })} />
      )}
    </Dialog>
  );
}
