import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { NameField } from '@/components/account/NameField';
import { InviteButton } from '@/components/invites/InviteButton';
import { PlaceFields } from '@/components/places/PlaceFields';
import { ReminderField } from '@/components/routine/ReminderField';
import { ScheduleFields } from '@/components/routine/ScheduleFields';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import type { StepId } from '@/lib/hooks/onboarding/progress';
import type { Onboarding } from '@/lib/hooks/onboarding/useOnboarding';
import { signOut } from '@/lib/login/lifecycle';
import { cityOf } from '@/lib/wording/zones';
import { MailedReminderOffer } from './MailedReminderOffer';
import { PartnerBenefits } from './PartnerBenefits';

interface StepActions {
  next(): void;
  chooseZone(): void;
}

interface Step {
  id: StepId;
  title: string;
  text: string;
  fields(answers: Onboarding, actions: StepActions): ReactElement;
  /** Truthy when the wizard may go on. Otherwise the step shows what is wrong. */
  check?(answers: Onboarding): unknown;
  /** Takes the place of the Next button. */
  action?(answers: Onboarding, actions: StepActions): ReactElement;
  optional?: boolean;
}

type Steps = readonly [Step, ...Step[]];

export const OWN_STEPS: Steps = [
  {
    id: 'name',
    title: 'What should we call you?',
    text: 'A first name or a nickname is enough.',
    fields: ({ name }, { next }) => (
      <>
        <NameField draft={name} onSubmit={next} />
        <Button label="Use another account" variant="ghost" onPress={signOut} className="mt-auto" />
      </>
    ),
    check: ({ name }) => name.check(),
  },
  {
    id: 'routine',
    title: 'When do you train?',
    text: 'Reach your weekly target to grow a streak. A session on any day counts.',
    fields: ({ schedule, pickDays, pickTarget, reminder, timezone }, { chooseZone }) => (
      <>
        <ScheduleFields
          schedule={schedule.values}
          error={schedule.errors.trainingDays}
          onDaysChange={pickDays}
          onTargetChange={pickTarget}
        />
        <ReminderField
          value={reminder.values.reminderTime}
          error={reminder.errors.reminderTime}
          onChange={(reminderTime) => reminder.change({ reminderTime })}
        />
        <MailedReminderOffer />
        <ListRow
          icon={Globe}
          title={`Time zone: ${cityOf(timezone)}`}
          subtitle="Weeks start on Monday"
          onPress={chooseZone}
          className="rounded-lg border border-border bg-card px-4"
        />
      </>
    ),
    check: ({ schedule, reminder }) => [schedule.check(), reminder.check()].every(Boolean),
  },
  {
    id: 'place',
    title: 'Where do you train?',
    text: 'Once you save a place, check-ins count only at your places. Not there now? Skip this, and save it at your first check-in.',
    fields: ({ place }) => <PlaceFields draft={place} />,
    check: ({ place }) => place.check(),
    optional: true,
  },
];

export const STEPS_WITH_INVITE: Steps = [
  ...OWN_STEPS,
  {
    id: 'partner',
    title: 'Who keeps you going?',
    text: 'Invite a friend, partner or coworker. The app works solo too, and you can invite someone later.',
    fields: () => <PartnerBenefits />,
    action: ({ saveName, finish }, { next }) => (
      <InviteButton prepare={saveName} onInvited={next} loading={finish.isPending} />
    ),
    optional: true,
  },
];
