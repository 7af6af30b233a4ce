import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import type { ShownMessage } from '@/lib/chat/messages';
import { sentTimeOf, summaryOf } from '@/lib/wording/chat';

/** Something that happened, such as a holiday or a new member. Nobody wrote it, so it has no menu. */
export function ChatLine({ message }: { message: ShownMessage }): ReactElement {
  return (
    <Text variant="caption" className="px-4 pt-3 text-center">
      {summaryOf(message)}&nbsp;·&nbsp;{sentTimeOf(message)}
    </Text>
  );
}
