import type { ReactElement } from 'react';
import { MedalGrid } from '@/components/progress/MedalGrid';
import { LoadedTab } from '@/components/ui/loaded-tab';
import { useMedals } from '@/lib/hooks/progress/queries';

export default function MedalsTab(): ReactElement {
  return <LoadedTab query={useMedals()}>{({ medals }) => <MedalGrid medals={medals} />}</LoadedTab>;
}
