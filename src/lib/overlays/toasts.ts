import { create } from 'zustand';

export interface ToastOptions {
  tone?: 'neutral' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
