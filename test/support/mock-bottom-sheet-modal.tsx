import { useImperativeHandle, useState } from "react";

/** Renders its children only while presented. The library's own mock always renders them. */
export function MockBottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented ? children : null;
}
