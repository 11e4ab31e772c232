import { create } from 'zustand';

import { getErrorText } from '../utils/errorText';

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarState {
  snackbar: { id: number; message: string; action?: SnackbarAction } | null;
}

let nextId = 0;

export const useSnackbarStore = create<SnackbarState>(() => ({ snackbar: null }));

export function showSnackbar(message: string, action?: SnackbarAction): void {
  useSnackbarStore.setState({ snackbar: { id: nextId++, message, action } });
}

export function hideSnackbar(id: number): void {
  useSnackbarStore.setState((state) => (state.snackbar?.id === id ? { snackbar: null } : state));
}

export function showError(error: unknown): void {
  showSnackbar(getErrorText(error));
}
