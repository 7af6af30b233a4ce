import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useHasPartner } from '@/lib/hooks/partners/queries';
import { useSetPaused } from '@/lib/hooks/routine/writes';
import { openSkipForm } from '@/lib/navigation/skip-form';
import type { Training } from '@/lib/training';
import { illnessAdviceOf } from '@/lib/training/illness';
import { illnessNote } from '@/lib/wording/home';
import { arrivalNote } from '@/lib/wording/outbox';
import { isOnline, useConnection } from '@/stores/connection';

function Remedies({ training, onChosen }: { training: Training; onChosen: () => void }): ReactElement {
  const online = useConnection(isOnline);
  const setPaused = useSetPaused(training);
  const advice = illnessAdviceOf(training, useHasPartner() ?? false);
  const { remedy, skipDate } = advice;
  const skip = skipDate && (
    <Button
      label="Ask for a skip"
      variant={remedy === 'skip' ? 'primary' : 'outline'}
      onPress={() => {
        onChosen();
        openSkipForm({ date: skipDate, reason: 'I’m ill.' });
      }}
    />
  );
  return (
    <>
      <Text>{illnessNote(advice, training)}</Text>
      <View className="gap-2">
        {remedy === 'skip' && skip}
        <Button
          label="Pause routine"
          variant={remedy === 'pause' ? 'primary' : 'outline'}
          onPress={() => {
            onChosen();
            setPaused(true);
          }}
        />
        {remedy === 'pause' && skip}
      </View>
      <Text variant="muted">
        A pause starts today and lasts until you resume. The weeks that it covers neither add to your streak
        nor end it.
        {!online && ` ${arrivalNote(training.today)}`}
      </Text>
    </>
  );
}

export function IllnessButton({ training }: { training: Training }): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button label="I’m ill" variant="ghost" onPress={() => setOpen(true)} className="min-h-11 px-2" />
      <Sheet open={open} onClose={close} title="Get well soon">
        <Remedies training={training} onChosen={close} />
      </Sheet>
    </>
  );
}
