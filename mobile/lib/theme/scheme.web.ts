import { create } from 'zustand';

// react-native-web's hook reads `matches` on every render, and Chromium sends no event for a change
// that was already read. So this query is read only when it reports.
const prefersDark = window.matchMedia('(prefers-color-scheme: dark)');
const useScheme = create(() => ({ isDark: prefersDark.matches }));
prefersDark.addEventListener('change', ({ matches }) => useScheme.setState({ isDark: matches }));

export function useIsDark(): boolean {
  return useScheme(({ isDark }) => isDark);
}
