import type { ComponentProps, ReactElement } from 'react';
import { usePullToRefresh } from '@/lib/hooks/sync/usePullToRefresh';
import { Loaded } from './loaded';
import { Screen } from './screen';

/** The scrolling body of a tab that shows one query. */
export function LoadedTab<Data>(props: ComponentProps<typeof Loaded<Data>>): ReactElement {
  const pullToRefresh = usePullToRefresh();
  return (
    <Screen edges={[]} {...pullToRefresh} className="pb-24">
      <Loaded {...props} />
    </Screen>
  );
}
