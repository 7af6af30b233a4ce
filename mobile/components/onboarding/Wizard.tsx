import type { Me } from '@fitness/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ZoneList } from '@/components/zones/ZoneList';
import { errorTextOf } from '@/lib/api/errors';
import { useSystemBack } from '@/lib/hooks/navigation/useSystemBack';
import type { StepId } from '@/lib/hooks/onboarding/progress';
import { useOnboarding } from '@/lib/hooks/onboarding/useOnboarding';
import { usePendingInvite } from '@/stores/pending-invite';
import { OWN_STEPS, STEPS_WITH_INVITE } from './steps';

export function Wizard({ me }: { me: Me }): ReactElement {
  const answers = useOnboarding(me);
  const wasInvited = usePendingInvite((state) => state.path !== null);
  const steps = wasInvited ? OWN_STEPS : STEPS_WITH_INVITE;
  const [choosingZone, setChoosingZone] = useState(false);
  const { finish, moveTo } = answers;
  const { stepId, skipped } = answers.position;
  const keptIndex = steps.findIndex(({ id }) => id === stepId);
  // An invite opened on the last step takes that step away.
  const index = keptIndex < 0 ? steps.length - 1 : keptIndex;
  const step = steps[index] ?? steps[0];
  const isLast = index === steps.length - 1;
  const position = `Step ${index + 1} of ${steps.length}`;

  const moveBy = (distance: number, nowSkipped = skipped): void =>
    moveTo({ stepId: (steps[index + distance] ?? step).id, skipped: nowSkipped });
  const back = (): void => (choosingZone ? setChoosingZone(false) : moveBy(-1));
  useSystemBack(index > 0 ? back : null);

  function next(): void {
    if (!step.check || step.check(answers)) advance(skipped.filter((id) => id !== step.id));
  }

  function advance(nowSkipped: StepId[]): void {
    moveBy(1, nowSkipped);
    if (isLast) finish.mutate({ skipped: nowSkipped });
  }

  function pickZone(zoneName: string): void {
    answers.setTimezone(zoneName);
    back();
  }

  const actions = { next, chooseZone: () => setChoosingZone(true) };
  if (choosingZone) {
    return (
      <Screen title="Time zone" onBack={back} scroll={false}>
        <ZoneList current={answers.timezone} onPick={({ name }) => pickZone(name)} />
      </Screen>
    );
  }
  return (
    <Screen
      title={position}
      nav={index > 0 ? 'back' : 'none'}
      onBack={back}
      right={
        step.optional && (
          <Button
            label="Skip"
            variant="ghost"
            disabled={finish.isPending}
            onPress={() => advance([...skipped, step.id])}
          />
        )
      }
      footer={
        <>
          {finish.error && <Notice tone="error" message={errorTextOf(finish.error)} />}
          {step.action?.(answers, actions) ?? (
            <Button label={isLast ? 'Finish' : 'Next'} loading={finish.isPending} onPress={next} />
          )}
        </>
      }
    >
      <ProgressBar label={position} value={index + 1} max={steps.length} className="h-1.5" />
      <View className="gap-1 py-2">
        <Text variant="title">{step.title}</Text>
        <Text tone="muted">{step.text}</Text>
      </View>
      {step.fields(answers, actions)}
    </Screen>
  );
}
