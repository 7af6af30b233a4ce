import { counted } from '@fitness/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';

/** Floats over a chat that is scrolled up. */
export function JumpToLatest({ unread, onPress }: { unread: number; onPress: () => void }): ReactElement {
  return (
    <View pointerEvents="box-none" aria-live="polite" className="absolute inset-x-4 bottom-3">
      {unread > 0 ? (
        <Button
          label={counted(unread, 'new message')}
          icon={ArrowDown}
          onPress={onPress}
          className="min-h-11 self-center rounded-full shadow-lg"
        />
      ) : (
        <IconButton
          icon={ArrowDown}
          label="Go to the latest message"
          onPress={onPress}
          className="self-end border border-border bg-card shadow-lg"
        />
      )}
    </View>
  );
}
