import { type SkipRequest, appPaths } from '@fitness/core';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { usePartners } from '@/lib/hooks/partners/queries';
import { AskToSkipButton } from './AskToSkipButton';

/** After a decline the form starts on someone else, when there is anyone. */
export function AskAgainButton({
  request: { id, date, status, partnerId },
}: {
  request: SkipRequest;
}): ReactElement {
  const partners = usePartners().data?.partners;
  const another = status === 'declined' && partners?.find(({ userId }) => userId !== partnerId);
  const start = { date, replacesScreen: usePathname() === appPaths.skipRequest(id) };
  if (another) return <AskToSkipButton label="Ask another partner" {...start} partnerId={another.userId} />;
  return <AskToSkipButton label="Ask again" {...start} {...(partnerId && { partnerId })} />;
}
