import { type Partner, appPaths, describeOwnRisk, describePartnerRisk } from '@fitness/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookHolidayButton } from '@/components/holidays/BookHolidayButton';
import { PauseRoutineButton } from '@/components/routine/PauseRoutineButton';
import { AskToSkipButton } from '@/components/skips/AskToSkipButton';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { usePartners } from '@/lib/hooks/partners/queries';
import type { Training } from '@/lib/training';

function OwnRisk({ training }: { training: Training }): ReactElement | null {
  const { risk, week } = training;
  if (!risk) return null;
  const { title, body } = describeOwnRisk(risk, week);
  const actions = (
    <View className="flex-row flex-wrap gap-2">
      <AskToSkipButton label="Ask for a skip" />
      <BookHolidayButton variant="outline" />
      <PauseRoutineButton training={training} label="Pause" />
    </View>
  );
  return <Notice tone={week.warmUp ? 'info' : 'warning'} title={title} message={body} action={actions} />;
}

function PartnerRisk({ risk, week, displayName, chatId }: Partner): ReactElement | null {
  if (!risk) return null;
  const { title, body } = describePartnerRisk(risk, week.shortfall, displayName);
  const openChat = (): void => router.push(appPaths.chat(chatId));
  return (
    <Notice
      title={title}
      message={body}
      action={<Button label={`Message ${displayName}`} variant="outline" onPress={openChat} />}
    />
  );
}

export function RiskBanners({ training }: { training: Training }): ReactElement {
  const partners = usePartners().data?.partners;
  return (
    <>
      <OwnRisk training={training} />
      {partners?.map((partner) => (
        <PartnerRisk key={partner.userId} {...partner} />
      ))}
    </>
  );
}
