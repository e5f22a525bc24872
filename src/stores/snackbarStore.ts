import { create } from 'zustand';

interface SnackbarOptions {
  onRetry?(): void;
  onUndo?(): void;
}

interface SnackbarState extends SnackbarOptions {
  /** Distinguishes two snackbars with the same message. */
  id: number;
  message: string | null;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ id: 0, message: null }));

export function showSnackbar(message: string, { onRetry, onUndo }: SnackbarOptions = {}): void {
  useSnackbarStore.setState(({ id }) => ({ id: id + 1, message, onRetry, onUndo }));
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null, onRetry: undefined, onUndo: undefined });
}
