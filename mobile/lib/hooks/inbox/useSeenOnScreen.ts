import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { reportSeen } from '@/lib/push/inbox';
import { useInbox } from './useInbox';

/** A skip request's own screen says all that its notifications do. */
export function useSeenOnScreen(): void {
  const openPath = usePathname();
  const position = useInbox().data?.find(
    ({ path, kind, read }) => path === openPath && kind.startsWith('skip-') && !read,
  )?.position;
  useEffect(() => {
    if (position !== undefined) reportSeen(position);
  }, [position]);
}
