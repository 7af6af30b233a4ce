import { type Partner, describeOwnRisk, describePartnerRisk, firstSkippableDate } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookHolidayButton } from '@/components/holidays/BookHolidayButton';
import { NudgeButton } from '@/components/partners/NudgeButton';
import { PauseRoutineButton } from '@/components/routine/PauseRoutineButton';
import { AskToSkipButton } from '@/components/skips/AskToSkipButton';
import { Notice } from '@/components/ui/notice';
import { useHasPartner, usePartners } from '@/lib/hooks/partners/queries';
import type { Training } from '@/lib/training';
import { otherWaysOut } from '@/lib/wording/weeks';

function OwnRisk({ training }: { training: Training }): ReactElement | null {
  const { risk, week, ledger, moment } = training;
  const hasPartner = useHasPartner();
  if (!risk) return null;
  const { title, body } = describeOwnRisk(risk, training);
  const skipDate = firstSkippableDate(ledger.facts, moment);
  // Each of these fills only days that are left, so none helps once those are too few.
  const actions = risk !== 'out-of-reach' && (
    <View className="flex-row flex-wrap gap-2">
      {skipDate && <AskToSkipButton label="Ask for a skip" date={skipDate} />}
      <BookHolidayButton variant="outline" />
      <PauseRoutineButton training={training} label="Pause" />
    </View>
  );
  return (
    <Notice
      tone={week.warmUp ? 'info' : 'warning'}
      title={title}
      message={
        actions && !week.warmUp ? `${body} ${otherWaysOut(week, Boolean(hasPartner && skipDate))}` : body
      }
      action={actions}
    />
  );
}

function PartnerRisk(partner: Partner): ReactElement | null {
  if (!partner.risk) return null;
  const { title, body } = describePartnerRisk(partner.risk, partner.week, partner.displayName);
  return <Notice title={title} message={body} action={<NudgeButton partner={partner} />} />;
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
