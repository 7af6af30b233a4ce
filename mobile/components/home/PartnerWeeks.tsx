import { appPaths, calendarDaysOf, counted } from '@fitness/core';
import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DayGlyph } from '@/components/days/DayGlyph';
import { NudgeButton } from '@/components/partners/NudgeButton';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SingleTap } from '@/components/ui/single-tap';
import { Text } from '@/components/ui/text';
import { usePartners } from '@/lib/hooks/partners/queries';
import { useAsKnown } from '@/lib/hooks/partners/useAsKnown';
import { useLargeText } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { partnerStatus } from '@/lib/wording/home';
import type { KnownPartner } from '@/lib/wording/weeks';

const PARTNERS_SHOWN = 3;

function PartnerWeek({ partner, className }: { partner: KnownPartner; className?: string }): ReactElement {
  const { userId, displayName, avatarUrl, chatId, streak, week, risk } = partner;
  const status = partnerStatus(partner);
  return (
    <View
      testID="partner-week"
      className={cn('gap-2 px-3 py-2.5', !useLargeText() && 'flex-row items-center', className)}
    >
      <SingleTap
        role="button"
        aria-label={`${displayName}’s week. ${status}. Streak of ${counted(streak, 'week')}.`}
        accessibilityHint="Opens your chat"
        onPress={() => router.push(appPaths.chat(chatId))}
        className="shrink grow flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar id={userId} name={displayName} url={avatarUrl} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-0.5">
            <Text numberOfLines={1} className="mr-1 shrink font-semibold leading-5">
              {displayName}
            </Text>
            {streak > 0 && (
              <>
                <Icon as={Flame} tone="primary" size={14} filled />
                <Text variant="label" tone="primary">
                  {streak}
                </Text>
              </>
            )}
          </View>
          <Text variant="caption" tone={risk ? 'warning' : 'muted'} className={cn(risk && 'font-semibold')}>
            {status}
          </Text>
          <View className="flex-row gap-0.5 pt-0.5">
            {calendarDaysOf(week).map((day) => (
              <DayGlyph key={day.date} mark={day} size={18} />
            ))}
          </View>
        </View>
      </SingleTap>
      <NudgeButton partner={partner} />
    </View>
  );
}

/** Everyone at risk comes first and is always shown. */
export function PartnerWeeks(): ReactElement | null {
  const asKnown = useAsKnown();
  const partners = usePartners().data?.partners.map(asKnown);
  if (!partners?.length) return null;
  const atRisk = partners.filter(({ risk }) => risk);
  const shown = [...atRisk, ...partners.filter(({ risk }) => !risk)].slice(
    0,
    Math.max(PARTNERS_SHOWN, atRisk.length),
  );
  return (
    <Card className="p-0">
      {shown.map((partner, index) => (
        <PartnerWeek
          key={partner.userId}
          partner={partner}
          className={cn(index > 0 && 'border-t border-border')}
        />
      ))}
      {shown.length < partners.length && (
        <Button
          label={`See all ${partners.length} partners`}
          variant="ghost"
          onPress={() => router.navigate(appPaths.partners)}
          className="rounded-none border-t border-border"
        />
      )}
    </Card>
  );
}
