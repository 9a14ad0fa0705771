import { zodResolver } from "@hookform/resolvers/zod";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useEffect, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DiscardGuard } from "@/components/navigation/discard-guard";
import { BackButton, Header, navigateBack } from "@/components/navigation/header";
import { Button, IconButton } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { useWriteNtripSettings } from "@/hooks/use-ntrip";
import { useSingleFlight } from "@/hooks/use-single-flight";
import { createNtripFormValues, ntripFormSchema } from "@/services/ntrip/ntrip-form";
import type { NtripSettings } from "@/services/ntrip/ntrip-settings";
import { NtripFields } from "./ntrip-fields";

interface NtripEditorProps {
  sensorId: string;
  /** Null for a receiver without a caster. */
  settings: NtripSettings | null;
}

export function NtripEditor({ sensorId, settings }: NtripEditorProps): ReactNode {
  const { t } = useTranslation();
  const writeSettings = useWriteNtripSettings(sensorId);
  const [isRemoveDialogOpen, setIsRemoveDialogOpen] = useState(false);
  const form = useForm({
    // Clears an error that "Browse mountpoints" raised as soon as the user corrects the field.
    mode: "onChange",
    resolver: zodResolver(ntripFormSchema),
    defaultValues: createNtripFormValues(settings),
  });

  // Closing from an effect lets DiscardGuard switch off first.
  const isFinished = writeSettings.isSuccess;
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  const submitSettings = useSingleFlight((newSettings: NtripSettings) =>
    writeSettings.mutateAsync(newSettings).catch(() => undefined),
  );

  function confirmRemoval(): void {
    setIsRemoveDialogOpen(false);
    writeSettings.mutate(null);
  }

  return (
    <Screen
      header={
        <Header
          title={t("ntrip.caster")}
          leading={<BackButton />}
          trailing={
            settings && (
              <IconButton
                icon={Trash2}
                tone="destructive"
                label={t("ntrip.remove.label")}
                onPress={() => setIsRemoveDialogOpen(true)}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t("common.save")}
          className="flex-1"
          isBusy={writeSettings.isPending || isFinished}
          onPress={form.handleSubmit(submitSettings)}
        />
      }
    >
      <ScreenScrollView>
        <NtripFields form={form} />
      </ScreenScrollView>
      <DiscardGuard isActive={form.formState.isDirty && !isFinished} />
      {isRemoveDialogOpen && (
        <Dialog
          icon={Trash2}
          title={t("ntrip.remove.title")}
          message={t("ntrip.remove.message")}
          confirm={{
            label: t("ntrip.remove.confirm"),
            variant: "destructive",
            onPress: confirmRemoval,
          }}
          onCancel={() => setIsRemoveDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
