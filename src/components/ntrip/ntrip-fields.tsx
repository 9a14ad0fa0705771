import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useState, type ReactNode } from "react";
import { useController, type FieldPathByValue } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { SwitchRow } from "@/components/ui/switch-row";
import type { NtripFormValues } from "@/services/ntrip/ntrip-form";
import { CasterFields } from "./caster-fields";
import { NtripField, type NtripFormProps } from "./ntrip-field";

interface SwitchFieldProps extends NtripFormProps {
  name: FieldPathByValue<NtripFormValues, boolean>;
}

function SwitchField({ form, name }: SwitchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name }).field;
  return (
    <SwitchRow
      title={t(`ntrip.fields.${name}`)}
      subtitle={t(`ntrip.hints.${name}`)}
      isOn={value}
      onChange={onChange}
    />
  );
}

function PasswordField({ form }: NtripFormProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <NtripField
      form={form}
      name="password"
      placeholder={t("common.optional")}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? "ntrip.hidePassword" : "ntrip.showPassword")}
          tone="secondary"
          isPlain
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

export function NtripFields({ form }: NtripFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <SwitchField form={form} name="enabled" />
      <CasterFields form={form} />
      <SwitchField form={form} name="isPositionUploadEnabled" />
      <NtripField
        form={form}
        name="username"
        inputMode="email"
        placeholder={t("common.optional")}
      />
      <PasswordField form={form} />
      <Notice
        icon={LockOpen}
        tone="secondary"
        title={t("ntrip.unencrypted.title")}
        message={t("ntrip.unencrypted.message")}
      />
    </View>
  );
}
