import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { useApiQuery } from '@/lib/hooks/api/useApiQuery';
import type { Reach } from '@/lib/wording/delivery';
import { useDeviceReach } from './useDeviceReach';
import { useMutedTopics } from './useMutedTopics';

export function useReach(): Loadable<Reach> {
  const device = useDeviceReach();
  const query = useApiQuery('listMutedTopics', {});
  const muted = useMutedTopics().data;
  return withData(query, muted && { device, mail: query.data?.mail, muted });
}
