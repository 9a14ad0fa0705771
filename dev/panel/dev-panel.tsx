import { useState, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { COLORS, RADII } from "@/theme/tokens";
import type { PanelSection } from "./panel-sections";

const colors = COLORS.dark;

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.pressed },
  toggle: { minHeight: 28, justifyContent: "center", alignItems: "center" },
  sections: { maxHeight: 220 },
  section: { gap: 6, paddingHorizontal: 12, paddingBottom: 10 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  action: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADII.badge,
    backgroundColor: colors.lineStrong,
  },
  caption: { color: colors.secondary, fontSize: 12 },
  label: { color: colors.content, fontSize: 13 },
});

function Section({ title, actions }: PanelSection): ReactNode {
  const [lastLabel, setLastLabel] = useState<string | null>(null);
  return (
    <View style={styles.section}>
      <Text style={styles.caption}>{title}</Text>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Pressable
            key={label}
            role="button"
            style={styles.action}
            onPress={() => {
              setLastLabel(label);
              onPress();
            }}
          >
            <Text style={[styles.label, label === lastLabel && { color: colors.accent }]}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

/** Sits below the app and takes its height from it, so it never covers a control. */
export function DevPanel({ sections }: { sections: PanelSection[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaView edges={["bottom", "left", "right"]} style={styles.panel}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        style={styles.toggle}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text style={styles.caption}>{isOpen ? "Hide simulator" : "Simulator"}</Text>
      </Pressable>
      <ScrollView style={[styles.sections, !isOpen && { display: "none" }]}>
        {sections.map((section) => (
          <Section key={section.title} {...section} />
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}
