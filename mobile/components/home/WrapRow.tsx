import { type DateString, addWeeks, appPaths } from '@fitness/core';
import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { useWraps } from '@/lib/hooks/progress/useWraps';
import type { Training } from '@/lib/training';

function OncePublished({ monday }: { monday: DateString }): ReactElement | null {
  if (useWraps().data?.[0]?.week.monday !== monday) return null;
  return (
    <ListRow
      icon={ScrollText}
      tone="primary"
      title="See last week’s wrap"
      onPress={() => router.navigate(appPaths.wrap)}
      className="min-h-11 rounded-lg bg-primary-soft px-3"
    />
  );
}

/** On other days, Home does not ask for the wraps at all. */
export function WrapRow({ training: { today, week } }: { training: Training }): ReactElement | null {
  return today === week.monday && !week.warmUp ? <OncePublished monday={addWeeks(today, -1)} /> : null;
}
