import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Icon } from "@/components/ui/icon";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";

export function NoteCard({ note, onEdit }: { note: string | null; onEdit(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("runText.note.label")} />
      <Pressable
        role="button"
        accessibilityHint={note ? t("runText.note.title") : undefined}
        onPress={() => onEdit()}
        className="min-h-11 flex-row gap-3 rounded-card border border-line bg-card p-3.5 active:bg-pressed"
      >
        <Text tone={note ? "content" : "secondary"} className="flex-1">
          {note ?? t("runText.addNote")}
        </Text>
        <Icon icon={Pencil} tone="label" size={18} />
      </Pressable>
    </>
  );
}
