import type { SkipRequest } from '@fitness/core';
import type { ReactElement } from 'react';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { AskToSkipButton } from './AskToSkipButton';

/** After a decline the form starts on someone else, when there is anyone. */
export function AskAgainButton({
  request: { date, status, partnerId },
}: {
  request: SkipRequest;
}): ReactElement {
  const partners = useRouteQuery('listPartners', {}).data?.partners;
  const another = status === 'declined' && partners?.find(({ userId }) => userId !== partnerId);
  if (another) return <AskToSkipButton label="Ask another partner" date={date} partnerId={another.userId} />;
  return <AskToSkipButton label="Ask again" date={date} {...(partnerId && { partnerId })} />;
}
