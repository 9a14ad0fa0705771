import { Picker } from "@react-native-picker/picker";
import { useState, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useColors } from "@/theme/theme-scope";
import { FONT_FAMILIES, FONT_SIZES } from "@/theme/tokens";

interface PickerRowProps<Value> {
  title: string;
  subtitle: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** The iOS picker is a wheel, which opens below its row. Elsewhere it is a dropdown field. */
export function PickerRow<Value extends string>({
  title,
  subtitle,
  options,
  value,
  onChange,
}: PickerRowProps<Value>): ReactNode {
  const colors = useColors();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const pickerProps = {
    accessibilityLabel: title,
    selectedValue: value,
    onValueChange: (selectedValue: Value) => onChange(selectedValue),
    children: options.map((option) => <Picker.Item key={option.value} {...option} />),
  };

  if (Platform.OS === "ios") {
    return (
      <>
        <ListRow
          isPlain
          title={title}
          subtitle={subtitle}
          aria-expanded={isWheelOpen}
          onPress={() => setIsWheelOpen(!isWheelOpen)}
          trailing={
            <Text weight="semibold" tone="accent" className="max-w-[45%] text-right">
              {options.find((option) => option.value === value)?.label}
            </Text>
          }
        />
        {isWheelOpen && <Picker {...pickerProps} itemStyle={{ color: colors.content }} />}
      </>
    );
  }
  return (
    <>
      <ListRow isPlain title={title} subtitle={subtitle} />
      <View className="mx-3.5 mb-3.5 overflow-hidden rounded-input border border-lineStrong bg-control px-2">
        <Picker
          {...pickerProps}
          mode="dropdown"
          dropdownIconColor={colors.secondary}
          style={{
            minHeight: 48,
            borderWidth: 0,
            color: colors.content,
            backgroundColor: colors.control,
            fontFamily: FONT_FAMILIES.regular,
            fontSize: FONT_SIZES.row.size,
          }}
        />
      </View>
    </>
  );
}
