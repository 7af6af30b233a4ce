import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'info' | 'success' | 'warning' | 'error';
  /** The screen that a tap opens. */
  path?: Href;
  /** Drawn in place of the message, for news that deserves a moment. Other news does not replace it. */
  card?: ReactElement;
  /** The sheet or dialog in which it was caused. It shows there while that is open, since the rest is covered. */
  layerId?: string;
}

const MAX_VISIBLE_TOASTS = 3;

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

/** How many rows of tabs are showing beneath the header. Toasts stay below them. */
export const useTopTabRows = create<number>(() => 0);

/** Returns what undoes it. */
export function keepToastsBelowTabs(): () => void {
  useTopTabRows.setState((rows) => rows + 1);
  return () => useTopTabRows.setState((rows) => rows - 1);
}

/** The open sheets and dialogs, the top one last. */
export const useLayerIds = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Returns what undoes it, and hands the layer's toasts to the one beneath. */
export function raiseToastsTo(layerId: string): () => void {
  useLayerIds.setState(({ ids }) => ({ ids: [...ids, layerId] }));
  return () => {
    const ids = useLayerIds.getState().ids.filter((id) => id !== layerId);
    useLayerIds.setState({ ids });
    useToasts.setState(({ toasts }) => ({
      toasts: toasts.map((toast) => (toast.layerId === layerId ? { ...toast, layerId: ids.at(-1) } : toast)),
    }));
  };
}

const isNews = ({ path, card }: Toast): boolean => path !== undefined && !card;

/** A repeated message replaces its earlier copy, and news replaces older news, which its own screen still has. */
export function showToast(toast: Toast): void {
  const isKept = (shown: Toast): boolean =>
    shown.message !== toast.message && !(isNews(shown) && isNews(toast));
  const layerId = toast.path ? undefined : useLayerIds.getState().ids.at(-1);
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter(isKept), { ...toast, layerId }].slice(-MAX_VISIBLE_TOASTS),
  }));
}

export function dismissToast(toast: Toast): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((shown) => shown !== toast) }));
}
