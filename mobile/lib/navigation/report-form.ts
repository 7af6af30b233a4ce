import type { Href } from 'expo-router';

export function reportFormOf(
  { userId, displayName, messageId }: { userId: string; displayName: string; messageId?: string },
  { block = false } = {},
): Href {
  return {
    pathname: '/report/[userId]',
    params: { userId, name: displayName, ...(messageId && { messageId }), ...(block && { block: '1' }) },
  };
}
