import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { usePartnerInChat } from '@/lib/hooks/partners/queries';
import { useAsKnown } from '@/lib/hooks/partners/useAsKnown';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { partnerStatus } from '@/lib/wording/home';
import { NudgeButton } from './NudgeButton';

/** Heads the pair's chat, which is where a notification about their week leads. */
export function PartnerAtRisk({ chatId }: { chatId: string }): ReactElement | null {
  const asKnown = useAsKnown();
  const stored = usePartnerInChat(chatId);
  const partner = stored && asKnown(stored);
  if (!partner?.risk) return null;
  return (
    <View className="min-h-11 flex-row items-center gap-3 bg-warning-soft px-4 py-1.5">
      <View accessible className="flex-1">
        <Text variant="caption" tone="default" numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {partner.displayName}’s week
        </Text>
        <Text
          variant="label"
          tone="warning"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          className="font-semibold"
        >
          {partnerStatus(partner)}
        </Text>
      </View>
      <NudgeButton partner={partner} />
    </View>
  );
}
