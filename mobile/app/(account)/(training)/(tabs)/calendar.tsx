import { router } from 'expo-router';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { TrainingCalendar } from '@/components/calendar/TrainingCalendar';
import { ListRow } from '@/components/ui/list-row';
import { LoadedTab } from '@/components/ui/loaded-tab';
import { useTraining } from '@/lib/hooks/training/useTraining';

export default function CalendarTab(): ReactElement {
  return (
    <LoadedTab query={useTraining()}>
      {(training) => (
        <>
          <TrainingCalendar training={training} />
          <ListRow
            title="Holidays"
            subtitle="Book time away"
            icon={TreePalm}
            onPress={() => router.push('/holidays')}
          />
        </>
      )}
    </LoadedTab>
  );
}
