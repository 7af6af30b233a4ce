import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToasts, type Toast } from '@/stores/toasts';
import { Icon } from './icon';
import { NOTICE_LOOKS } from './notice';
import { Text } from './text';

const VISIBLE_MS = 4000;
const ATTENTION_VISIBLE_MS = 7000;
const BELOW_HEADER_OFFSET = 64;

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const look = NOTICE_LOOKS[toast.tone ?? 'success'];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.tone === 'error' || toast.path;
    const timer = setTimeout(() => dismissToast(toast), needsAttention ? ATTENTION_VISIBLE_MS : VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handlePress(): void {
    dismissToast(toast);
    if (toast.path) router.navigate(toast.path as Href);
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      className="min-h-12 flex-row items-center gap-3 rounded-lg border border-border bg-card p-3 shadow-lg active:opacity-80"
    >
      <Icon as={look.icon} tone={look.tone} />
      <Text variant="label" className="flex-1">
        {toast.message}
      </Text>
      {toast.path && <Icon as={ChevronRight} tone="muted" />}
    </Pressable>
  );
}

export function ToastHost({ screenTop = 0 }: { screenTop?: number }): ReactElement {
  const toasts = useToasts((state) => state.toasts);
  const insets = useSafeAreaInsets();
  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute inset-x-4 gap-2"
      style={{ top: screenTop + insets.top + BELOW_HEADER_OFFSET }}
    >
      {toasts.map((toast) => (
        <ToastCard key={toast.message} toast={toast} />
      ))}
    </View>
  );
}
