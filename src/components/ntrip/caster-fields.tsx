import ChevronUp from "lucide-react-native/icons/chevron-up";
import List from "lucide-react-native/icons/list";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/button";
import type { Mountpoint } from "@/protocols/ntrip-source-table";
import type { TcpAddress } from "@/services/device/network";
import { parseCasterUrl } from "@/services/ntrip/caster-url";
import { casterAddressSchema } from "@/services/ntrip/ntrip-form";
import { NtripField, type NtripFormProps } from "./ntrip-field";
import { SourceTable } from "./source-table";

const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Host, port and mountpoint, with the caster's source table on request. */
export function CasterFields({ form }: NtripFormProps): ReactNode {
  const { t } = useTranslation();
  const mountpointName = useWatch({ control: form.control, name: "mountpoint" });
  const [listedAddress, setListedAddress] = useState<TcpAddress | null>(null);
  const [chosenMountpoint, setChosenMountpoint] = useState<Mountpoint | null>(null);
  const closeSourceTable = (): void => setListedAddress(null);

  /** Moves the port and mountpoint of a pasted URL to their own fields. */
  function splitPastedUrl(): void {
    const url = parseCasterUrl(form.getValues("host"));
    if (!url.isValid) return;
    for (const name of ["host", "port", "mountpoint"] as const) {
      if (url[name]) form.setValue(name, url[name], USER_EDIT_OPTIONS);
    }
  }

  function openSourceTable(): void {
    const { data: address } = casterAddressSchema.safeParse(form.getValues());
    if (!address) return void form.trigger(["host", "port"], { shouldFocus: true });
    Keyboard.dismiss();
    setListedAddress(address);
  }

  function selectMountpoint(mountpoint: Mountpoint): void {
    form.setValue("mountpoint", mountpoint.name, USER_EDIT_OPTIONS);
    setChosenMountpoint(mountpoint);
    closeSourceTable();
  }

  function getMountpointHint(): string | undefined {
    if (chosenMountpoint?.name !== mountpointName) return undefined;
    if (!chosenMountpoint.isRtcm3) return t("ntrip.failures.unsupportedFormat");
    return chosenMountpoint.requiresPosition ? t("ntrip.failures.positionRequired") : undefined;
  }

  return (
    <>
      <NtripField
        form={form}
        name="host"
        inputMode="url"
        placeholder={t("ntrip.hostPlaceholder")}
        onChange={closeSourceTable}
        onBlur={splitPastedUrl}
      />
      <NtripField form={form} name="port" inputMode="numeric" onChange={closeSourceTable} />
      <NtripField form={form} name="mountpoint" hint={getMountpointHint()} />
      <Button
        label={t(listedAddress ? "ntrip.mountpoints.hide" : "ntrip.mountpoints.browse")}
        icon={listedAddress ? ChevronUp : List}
        variant="outline"
        size="small"
        onPress={listedAddress ? closeSourceTable : openSourceTable}
      />
      {listedAddress && (
        <SourceTable
          address={listedAddress}
          selectedName={mountpointName}
          onSelect={selectMountpoint}
        />
      )}
    </>
  );
}
