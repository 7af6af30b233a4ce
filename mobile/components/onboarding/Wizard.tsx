import type { Me } from '@fitness/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ZoneList } from '@/components/settings/ZoneList';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { messageOf } from '@/lib/api/errors';
import { useSystemBack } from '@/lib/hooks/useSystemBack';
import { STEPS } from './steps';
import { useOnboarding } from './useOnboarding';

export function Wizard({ me }: { me: Me }): ReactElement {
  const answers = useOnboarding(me);
  const [index, setIndex] = useState(0);
  const [choosingZone, setChoosingZone] = useState(false);
  const [skipped, setSkipped] = useState<string[]>([]);
  const { finish } = answers;
  const step = STEPS[index] ?? STEPS[0];
  const isLast = index === STEPS.length - 1;
  const position = `Step ${index + 1} of ${STEPS.length}`;

  const back = (): void => (choosingZone ? setChoosingZone(false) : setIndex(index - 1));
  useSystemBack(index > 0 ? back : null);

  function next(): void {
    if (step.check(answers)) advance(skipped.filter((id) => id !== step.id));
  }

  function advance(nowSkipped: string[]): void {
    setSkipped(nowSkipped);
    if (isLast) finish.mutate({ skipped: nowSkipped });
    else setIndex(index + 1);
  }

  function pickZone(zoneName: string): void {
    answers.setTimezone(zoneName);
    back();
  }

  if (choosingZone) {
    return (
      <Screen title="Time zone" onBack={back} scroll={false}>
        <ZoneList current={answers.timezone} onPick={pickZone} />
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
          {finish.error && <Notice tone="error" message={messageOf(finish.error)} />}
          <Button label={isLast ? 'Finish' : 'Next'} loading={finish.isPending} onPress={next} />
        </>
      }
    >
      <ProgressBar label={position} value={index + 1} max={STEPS.length} className="h-1.5" />
      <View className="gap-1 py-2">
        <Text variant="title">{step.title}</Text>
        <Text tone="muted">{step.text}</Text>
      </View>
      {step.fields(answers, { next, chooseZone: () => setChoosingZone(true) })}
    </Screen>
  );
}
