import type { ReactElement } from 'react';
import { HolidayForm } from '@/components/holidays/HolidayForm';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { useTraining } from '@/lib/hooks/training/useTraining';

export default function NewHolidayScreen(): ReactElement {
  return (
    <LoadedScreen title="Book a holiday" query={useTraining()}>
      {(training) => <HolidayForm training={training} />}
    </LoadedScreen>
  );
}
