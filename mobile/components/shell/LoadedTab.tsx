import type { ComponentProps, ReactElement } from 'react';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/ui/screen';
import { usePullToRefresh } from '@/lib/hooks/usePullToRefresh';

/** The scrolling body of a tab that shows one query. */
export function LoadedTab<Data>(props: ComponentProps<typeof Loaded<Data>>): ReactElement {
  const pullToRefresh = usePullToRefresh();
  return (
    <Screen edges={[]} {...pullToRefresh} className="pb-24">
      <Loaded {...props} />
    </Screen>
  );
}
