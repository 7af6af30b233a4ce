import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/navigation/go-back';
import { usePalette } from '@/lib/theme';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { IconButton } from './icon-button';
import { Text } from './text';

const NAV_BUTTONS = { back: { icon: ChevronLeft, label: 'Back' }, close: { icon: X, label: 'Close' } };

interface ScreenProps {
  /** Adds the header. */
  title?: string;
  nav?: keyof typeof NAV_BUTTONS | 'none';
  onBack?: () => void;
  right?: ReactNode;
  footer?: ReactNode;
  /** False gives a bare body without gutters, for a list that scrolls itself. */
  scroll?: boolean;
  /** The safe areas to keep clear. A screen between a tab header and the tab bar needs none. */
  edges?: readonly ('top' | 'bottom')[];
  refreshing?: boolean;
  onRefresh?: () => void;
  className?: string;
  children: ReactNode;
}

export function Screen({
  title,
  nav = 'back',
  onBack = goBack,
  right,
  footer,
  scroll = true,
  edges = ['top', 'bottom'],
  refreshing = false,
  onRefresh,
  className,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const paddingTop = edges.includes('top') ? insets.top : 0;
  const paddingBottom = edges.includes('bottom') ? insets.bottom : 0;
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={palette.primaryText}
      colors={[palette.primary]}
    />
  );

  return (
    <View className="flex-1 bg-background" style={{ paddingTop, paddingBottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {title !== undefined && (
          <View className="min-h-[60px] flex-row items-center gap-1 border-b border-border px-2">
            {nav !== 'none' && <IconButton {...NAV_BUTTONS[nav]} size={24} onPress={onBack} />}
            <Text
              variant="title"
              numberOfLines={2}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              className={cn('flex-1 py-1 pr-2 text-lg font-semibold leading-6', nav === 'none' && 'pl-2')}
            >
              {title}
            </Text>
            {right}
          </View>
        )}
        {scroll ? (
          <ScrollView
            // Lets a keyboard scroll a screen that has no controls.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerClassName={cn('grow gap-4 p-4', className)}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={cn('flex-1', className)}>{children}</View>
        )}
        {footer ? <View className="gap-2 border-t border-border p-4">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
