import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { errorTextOf } from '@/lib/api/errors';
import type { Loadable } from '@/lib/hooks/api/loadable';
import { EmptyState } from './empty-state';
import { RetryButton } from './retry-button';
import { Skeleton } from './skeleton';

interface LoadedProps<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows data whenever there is some, however old; else why there is none, or that it is on its way. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.error) {
    return (
      <EmptyState
        icon={CloudOff}
        title="This could not be loaded"
        text={errorTextOf(query.error)}
        action={<RetryButton loading={query.isFetching} onRetry={query.refetch} />}
      />
    );
  }
  return (
    <View role="progressbar" aria-label="Loading" className="gap-4 p-4">
      <Skeleton className="h-24" />
      <Skeleton className="h-12" />
      <Skeleton className="h-40" />
    </View>
  );
}
