import type { ReactElement } from 'react';
import { MedalGrid } from '@/components/progress/MedalGrid';
import { LoadedTab } from '@/components/shell/LoadedTab';
import { useRouteQuery } from '@/lib/hooks/useRoute';

export default function MedalsTab(): ReactElement {
  return (
    <LoadedTab query={useRouteQuery('listMedals', {})}>
      {({ medals }) => <MedalGrid medals={medals} />}
    </LoadedTab>
  );
}
