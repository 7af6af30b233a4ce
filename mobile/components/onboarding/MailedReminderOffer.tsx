import type { ReactElement } from 'react';
import { TopicSwitch } from '@/components/inbox/TopicSwitch';
import { useReach } from '@/lib/hooks/inbox/useReach';

/** A browser cannot remind anyone, so it offers mail where the server can send it. */
export function MailedReminderOffer(): ReactElement | null {
  const reach = useReach().data;
  if (reach?.device !== 'browser' || reach.mail !== 'available' || reach.muted.has('mail')) return null;
  return <TopicSwitch topic="reminder-mail" muted={reach.muted} />;
}
