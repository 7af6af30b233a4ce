import { useMutation } from '@tanstack/react-query';
import { catchUp } from '@/lib/sync';

/** Props for a screen or a list. The spinner shows for a pull only, never for a background fetch. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { isPending, mutate } = useMutation({ mutationFn: catchUp });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
