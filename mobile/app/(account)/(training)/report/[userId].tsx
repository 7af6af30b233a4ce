import { routes } from '@fitness/core';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { TicketEditor } from '@/components/help/TicketEditor';
import { SwitchRow } from '@/components/ui/switch-row';
import { useIsBlocked } from '@/lib/hooks/safety/queries';
import { useReportAndBlock, useReportUser } from '@/lib/hooks/safety/writes';
import { BLOCK_EFFECTS } from '@/lib/wording/safety';

export default function ReportScreen(): ReactElement {
  const {
    userId,
    name = 'this person',
    messageId,
    block,
  } = useLocalSearchParams<{ userId: string; name?: string; messageId?: string; block?: string }>();
  // One id for every try, since the report may be in when the block fails.
  const [id] = useState(() => randomUUID());
  const [alsoBlocks, setAlsoBlocks] = useState(block !== undefined);
  const isBlocked = useIsBlocked(userId);
  const reporting = useReportUser();
  const reportingAndBlocking = useReportAndBlock();
  const sending = alsoBlocks ? reportingAndBlocking : reporting;
  return (
    <TicketEditor
      title={messageId ? `Report a message from ${name}` : `Report ${name}`}
      noun="report"
      label="What is wrong?"
      hint={`It goes to whoever runs this server, with a copy of ${messageId ? 'this message and their latest ones' : 'their latest messages that are still'} in your chats. The person you report is not told.`}
      {...(alsoBlocks && {
        saveLabel: 'Send report and block',
        confirmation: `Your report was sent, and ${name} is blocked`,
      })}
      draftId={`report:${messageId ?? userId}`}
      schema={routes.reportUser.body.shape.text}
      sending={sending}
      send={(text) => sending.mutateAsync({ body: { id, userId, messageId, text } })}
    >
      {!isBlocked && (
        <SwitchRow
          title="Block them too"
          subtitle={BLOCK_EFFECTS}
          value={alsoBlocks}
          disabled={sending.isPending}
          onChange={setAlsoBlocks}
        />
      )}
    </TicketEditor>
  );
}
