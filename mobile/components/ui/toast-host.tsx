import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { dismissToast, useLayerIds, useToasts, useTopTabRows, type Toast } from '@/stores/toasts';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { NOTICE_LOOKS } from './notice';
import { SingleTap } from './single-tap';
import { Text } from './text';

const VISIBLE_MS = 4000;
const ATTENTION_VISIBLE_MS = 7000;
const BELOW_HEADER_OFFSET = 64;
const TOP_TABS_HEIGHT = 48;
const CROSS_SIZE = 20;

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
    if (toast.path) router.navigate(toast.path);
  }

  const cross = (
    <IconButton
      icon={X}
      label="Hide banner"
      tone="muted"
      size={CROSS_SIZE}
      className={toast.card && 'absolute right-0 top-0'}
      onPress={() => dismissToast(toast)}
    />
  );
  if (toast.card) {
    return (
      <View className="rounded-lg bg-card shadow-lg">
        <SingleTap role="button" onPress={handlePress} className="active:opacity-60">
          {toast.card}
        </SingleTap>
        {cross}
      </View>
    );
  }
  return (
    <View className="flex-row items-center rounded-lg border border-border bg-muted shadow-lg">
      <SingleTap
        role="button"
        onPress={handlePress}
        className="min-h-12 flex-1 flex-row items-center gap-3 p-3 active:opacity-60"
      >
        <Icon as={look.icon} tone={look.tone} />
        <Text
          variant="label"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          tone={toast.path ? 'primary' : 'default'}
          className="flex-1"
        >
          {toast.message}
        </Text>
        {!toast.path && <Icon as={X} tone="muted" size={CROSS_SIZE} />}
      </SingleTap>
      {toast.path && cross}
    </View>
  );
}

/** The one without a `layerId` shows all that no open layer does. */
export function ToastHost({
  screenTop = 0,
  layerId,
}: {
  screenTop?: number;
  layerId?: string;
}): ReactElement {
  const { ids } = useLayerIds();
  const toasts = useToasts().toasts.filter((toast) => ids.find((id) => id === toast.layerId) === layerId);
  const tabsHeight = useTopTabRows() * TOP_TABS_HEIGHT;
  const insets = useSafeAreaInsets();
  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute inset-x-4 gap-2"
      style={{ top: screenTop + insets.top + BELOW_HEADER_OFFSET + tabsHeight }}
    >
      {toasts.map((toast) => (
        <ToastCard key={toast.message} toast={toast} />
      ))}
    </View>
  );
}
