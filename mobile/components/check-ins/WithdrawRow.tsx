import type { CheckIn } from '@fitness/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { type MakeAttempt, StreakGuard } from '@/components/streak/StreakGuard';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { errorTextOf } from '@/lib/api/errors';
import { usePreviewWithdrawal, useWithdrawCheckIn } from '@/lib/hooks/check-ins/writes';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { trainingAfter } from '@/lib/training';
import { describeWithdrawal } from '@/lib/wording/check-ins';
import { showToast } from '@/stores/toasts';

export function WithdrawRow({
  checkIn,
  onDone,
}: {
  checkIn: CheckIn;
  onDone: () => void;
}): ReactElement | null {
  const training = useTraining().data;
  const preview = usePreviewWithdrawal(checkIn.id);
  const withdrawal = useWithdrawCheckIn(checkIn.id, () => {
    onDone();
    showToast({ message: 'The check-in was withdrawn.' });
  });
  if (!training) return null;

  const isBusy = preview.isPending || withdrawal.isPending;
  const error = preview.error ?? withdrawal.error;
  const ask = (attempt: MakeAttempt): void =>
    preview.mutate(undefined, {
      onSuccess({ vacancy }) {
        const change = { kind: 'withdrawCheckIn', vacancy } as const;
        const permanent = describeWithdrawal(vacancy, trainingAfter(training, change));
        attempt({ change, verb: 'Withdraw it', permanent, apply: () => withdrawal.mutate() });
      },
    });

  return (
    <StreakGuard training={training}>
      {(attempt) => (
        <>
          <ListRow
            title="Withdraw check-in"
            subtitle={isBusy ? 'One moment…' : 'You see what changes first.'}
            icon={CircleX}
            tone="destructive"
            chevron={false}
            onPress={() => isBusy || ask(attempt)}
          />
          {error && !isBusy && <Notice tone="error" message={errorTextOf(error)} />}
        </>
      )}
    </StreakGuard>
  );
}
