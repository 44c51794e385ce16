import { create } from 'zustand';

import { getErrorMessage } from '../api/errorMessages';

export interface Toast {
  message: string;
  kind?: 'success' | 'error' | 'info';
  /** Adds a gold badge such as "+20". */
  points?: number;
  action?: { label: string; onPress(): void };
}

interface ToastState {
  toast: Toast | null;
  /** The areas at the bottom of the window that a toast must not cover. */
  clearances: { height: number }[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, clearances: [] }));

/** Returns the function that removes the clearance. */
export function addToastClearance(height: number): () => void {
  const clearance = { height };
  useToastStore.setState(({ clearances }) => ({ clearances: [...clearances, clearance] }));
  return () =>
    useToastStore.setState(({ clearances }) => ({
      clearances: clearances.filter((item) => item !== clearance),
    }));
}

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
