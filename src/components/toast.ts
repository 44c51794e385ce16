import { create } from 'zustand';

import { getErrorMessage } from '../api/errorMessages';

export interface Toast {
  message: string;
  kind?: 'success' | 'error' | 'info';
  /** Adds a gold badge such as "+20". */
  points?: number;
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. Works outside React. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), kind: 'error' });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
