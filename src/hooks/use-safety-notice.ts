import { useState } from "react";
import { useSettings, useUpdateSettings } from "./use-settings";

export interface SafetyNotice {
  isOpen: boolean;
  /** Starts the run at once if the notice was ever accepted, and otherwise opens the notice. */
  requestStart(): void;
  accept(): void;
  cancel(): void;
}

export function useSafetyNotice(startRun: () => void): SafetyNotice {
  const { isSafetyNoticeAccepted } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    requestStart: isSafetyNoticeAccepted ? startRun : () => setIsOpen(true),
    accept() {
      setIsOpen(false);
      updateSettings.mutate({ isSafetyNoticeAccepted: true });
      startRun();
    },
    cancel: () => setIsOpen(false),
  };
}
