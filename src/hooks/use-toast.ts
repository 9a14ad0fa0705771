import { useStore } from "zustand";
import type { Toast, ToastActions } from "@/store/toast-store";
import { useAppRuntime } from "./use-app-runtime";

export function useToast(): ToastActions {
  return useAppRuntime().toastStore.getState();
}

export function useCurrentToast(): Toast | null {
  return useStore(useAppRuntime().toastStore, (state) => state.toast);
}
