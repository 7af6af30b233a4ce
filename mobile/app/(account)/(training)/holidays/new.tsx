import type { ReactElement } from 'react';
import { HolidayForm } from '@/components/holidays/HolidayForm';
import { LoadedScreen } from '@/components/settings/LoadedScreen';
import { useTraining } from '@/lib/hooks/useTraining';

export default function NewHolidayScreen(): ReactElement {
  return (
    <LoadedScreen title="Book a holiday" query={useTraining()}>
      {(training) => <HolidayForm training={training} />}
    </LoadedScreen>
  );
}
