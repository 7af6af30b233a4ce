import { routes } from '@fitness/core';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TicketEditor } from '@/components/help/TicketEditor';
import { useReportUser } from '@/lib/hooks/safety/writes';

export default function ReportScreen(): ReactElement {
  const {
    userId,
    name = 'this person',
    messageId,
  } = useLocalSearchParams<{ userId: string; name?: string; messageId?: string }>();
  const sending = useReportUser();
  return (
    <TicketEditor
      title={messageId ? `Report a message from ${name}` : `Report ${name}`}
      noun="report"
      label="What is wrong?"
      hint={`It goes to whoever runs this server${messageId ? ', with a copy of the message' : ''}. The person you report is not told.`}
      draftId={`report:${messageId ?? userId}`}
      schema={routes.reportUser.body.shape.text}
      sending={sending}
      send={(text) => sending.mutateAsync({ body: { id: randomUUID(), userId, messageId, text } })}
    />
  );
}
