import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RetryButton } from '@/components/RetryButton';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { messageOf } from '@/lib/api/errors';
import type { Loadable } from '@/lib/hooks/loadable';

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
        text={messageOf(query.error)}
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
