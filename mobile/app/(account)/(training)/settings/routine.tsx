import { latestRoutine } from '@fitness/core';
import type { ReactElement } from 'react';
import { RoutineEditor } from '@/components/routine/RoutineEditor';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { useTraining } from '@/lib/hooks/training/useTraining';

export default function RoutineScreen(): ReactElement {
  return (
    <LoadedScreen title="Routine" query={useTraining()}>
      {(training) => {
        const { routine } = training.ledger.facts;
        return routine && <RoutineEditor training={training} saved={latestRoutine(routine)} />;
      }}
    </LoadedScreen>
  );
}
