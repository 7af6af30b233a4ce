import type { ReactElement, ReactNode } from 'react';
import type { Loadable } from '@/lib/hooks/api/loadable';
import { Loaded } from './loaded';
import { Screen } from './screen';

interface LoadedScreenProps<Data> {
  title: string;
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** For a screen that cannot be drawn without its data. It keeps a header and a way back while there is none. */
export function LoadedScreen<Data>({ title, query, children }: LoadedScreenProps<Data>): ReactElement {
  const content = <Loaded query={query}>{children}</Loaded>;
  if (query.data !== undefined) return content;
  return (
    <Screen title={title} scroll={false}>
      {content}
    </Screen>
  );
}
