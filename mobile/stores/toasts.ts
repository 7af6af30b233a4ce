import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'info' | 'success' | 'warning' | 'error';
  /** The screen that a tap opens. */
  path?: string;
}

const MAX_VISIBLE_TOASTS = 3;

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

/** A repeated message replaces its earlier copy. */
export function showToast(toast: Toast): void {
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ message }) => message !== toast.message), toast].slice(-MAX_VISIBLE_TOASTS),
  }));
}

export function dismissToast(toast: Toast): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((shown) => shown !== toast) }));
}
