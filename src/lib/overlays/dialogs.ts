import type Ionicons from '@expo/vector-icons/Ionicons';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';
import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message: string;
  /** A verb. */
  confirmLabel: string;
  /** Null hides the button, for a dialog that only informs. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

export interface PromptOptions {
  title: string;
  label: string;
  initialValue: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Validates and normalises the input. Its message is shown under the field. */
  schema: z.ZodType<string, string>;
  inputProps?: TextInputProps;
}

export interface MenuItem {
  label: string;
  caption?: string;
  icon?: keyof typeof Ionicons.glyphMap;
  destructive?: boolean;
  disabled?: boolean;
  selected?: boolean;
  onPress: () => void;
}

export interface MenuOptions {
  title?: string;
  /** False entries are skipped, so that a caller can write `condition && item`. */
  items: (MenuItem | false)[];
}

export type Dialog =
  | { kind: 'confirm'; options: ConfirmOptions; resolve: (isConfirmed: boolean) => void }
  | { kind: 'prompt'; options: PromptOptions; resolve: (value: string | null) => void }
  | { kind: 'menu'; options: MenuOptions };

/** Dialogs are shown one at a time, in the order they were requested. */
export const useDialogStore = create<{ queue: Dialog[]; closedCount: number }>(() => ({
  queue: [],
  closedCount: 0,
}));

function enqueueDialog(dialog: Dialog): void {
  useDialogStore.setState(({ queue }) => ({ queue: [...queue, dialog] }));
}

export function closeDialog(dialog: Dialog): void {
  useDialogStore.setState(({ queue, closedCount }) => ({
    queue: queue.filter((queued) => queued !== dialog),
    closedCount: closedCount + 1,
  }));
}

export function useIsDialogOpen(): boolean {
  return useDialogStore(({ queue }) => queue.length > 0);
}

export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => enqueueDialog({ kind: 'confirm', options, resolve }));
}

/** Resolves with null when the user cancels. */
export function promptText(options: PromptOptions): Promise<string | null> {
  return new Promise((resolve) => enqueueDialog({ kind: 'prompt', options, resolve }));
}

export function showMenu(options: MenuOptions): void {
  enqueueDialog({ kind: 'menu', options });
}
