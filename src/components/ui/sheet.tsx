import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useColors } from "@/theme/theme-scope";
import { MAX_CONTENT_WIDTH, RADII, SCREEN_PADDING } from "@/theme/tokens";
import { IconButton } from "./button";
import { Text } from "./text";

interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
    />
  );
}

/** A bottom sheet of choices. Its content renders in a portal, outside the screen's contexts. */
export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    // dismiss() on a sheet that is not presented leaves it unable to present again.
    if (isOpen) sheetRef.current?.present();
    else if (isPresentedRef.current) sheetRef.current?.dismiss();
    isPresentedRef.current = isOpen;
  }, [isOpen]);
  useAndroidBack(isOpen, onClose);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The default makes the sheet one accessibility element, which hides its rows on iOS.
      accessible={false}
      topInset={insets.top + SCREEN_PADDING}
      onDismiss={handleDismiss}
      backdropComponent={SheetBackdrop}
      style={{
        marginHorizontal: Math.max(insets.left, insets.right, (width - MAX_CONTENT_WIDTH) / 2),
      }}
      backgroundStyle={{
        backgroundColor: colors.inset,
        borderColor: colors.lineStrong,
        borderWidth: 1,
        borderRadius: RADII.sheet,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.lineStrong }}
    >
      <BottomSheetScrollView>
        <View
          testID="sheet"
          accessibilityViewIsModal
          className="gap-2 px-4"
          style={{ paddingBottom: insets.bottom + SCREEN_PADDING }}
        >
          <View className="flex-row items-center gap-3 pl-1">
            <Text variant="title" role="heading" className="flex-1">
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t("common.close")}
              tone="secondary"
              isPlain
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
