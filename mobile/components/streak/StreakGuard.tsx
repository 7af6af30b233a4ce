import { costOfChange } from '@fitness/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useTrainingIfCheckInsFail } from '@/lib/hooks/training/useTraining';
import { type Training, trainingAfter } from '@/lib/training';
import type { PlanChange } from '@/lib/training/arrival';
import { describeCost, describeCostIfUnsent } from '@/lib/wording/change-cost';

interface Attempt {
  change: PlanChange;
  /** "Resume" gives "Resume now?" and "Resume anyway". */
  verb: string;
  /** A sentence on when the same change would cost nothing. */
  whenHarmless?: string;
  /** What cannot be undone. With this, even a harmless change asks. */
  permanent?: string;
  /** For a cost that the phone cannot work out, since only the server has the settled weeks. */
  warning?: string;
  apply(): void;
}

export type MakeAttempt = (attempt: Attempt) => void;

interface StreakGuardProps {
  training: Training;
  /** Draws the controls that change the plan. */
  children: (attempt: MakeAttempt) => ReactNode;
}

/** Every change of plan goes through this. A harmless one applies at once, and any other says its cost and asks. */
export function StreakGuard({ training, children }: StreakGuardProps): ReactElement {
  const [held, setHeld] = useState<Attempt | null>(null);
  const atWorst = useTrainingIfCheckInsFail().data ?? training;

  function warningOf(change: PlanChange): string | undefined {
    const [cost, worstCost] = [training, atWorst].map((each) =>
      costOfChange(each, trainingAfter(each, change)),
    );
    if (cost) return describeCost(cost);
    return worstCost ? describeCostIfUnsent(worstCost) : undefined;
  }

  function attempt(wanted: Attempt): void {
    const warning = wanted.warning ?? warningOf(wanted.change);
    if (warning || wanted.permanent) setHeld({ ...wanted, warning });
    else wanted.apply();
  }

  return (
    <>
      {children(attempt)}
      {held && (
        <ConfirmDialog
          open
          destructive
          discouraged={Boolean(held.warning)}
          title={`${held.verb} now?`}
          message={[held.warning, held.permanent, held.whenHarmless].filter(Boolean).join('\n\n')}
          confirmLabel={held.warning ? `${held.verb} anyway` : held.verb}
          cancelLabel="Not now"
          onConfirm={() => {
            setHeld(null);
            held.apply();
          }}
          onClose={() => setHeld(null)}
        />
      )}
    </>
  );
}
