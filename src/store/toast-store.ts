import { createStore, type StoreApi } from "zustand/vanilla";

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export interface ToastActions {
  showToast(toast: Toast): void;
  hideToast(): void;
}

export type ToastStore = StoreApi<ToastActions & { toast: Toast | null }>;

export function createToastStore(): ToastStore {
  return createStore((setState) => ({
    toast: null,
    showToast: (toast) => setState({ toast }),
    hideToast: () => setState({ toast: null }),
  }));
}
