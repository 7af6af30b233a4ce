import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ open, onClose, title, footer, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay open={open} onClose={onClose} label={title} className="justify-end pt-6">
      <View
        className="shrink rounded-t-2xl border-t border-border bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-start gap-2 pl-4 pr-2 pt-2">
          <Text
            variant="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            className="flex-1 py-2"
          >
            {title}
          </Text>
          <IconButton icon={X} label="Close" tone="muted" onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-4 pb-4 pt-2"
        >
          {children}
        </ScrollView>
        {footer ? <View className="gap-2 border-t border-border p-4">{footer}</View> : null}
      </View>
    </Overlay>
  );
}
