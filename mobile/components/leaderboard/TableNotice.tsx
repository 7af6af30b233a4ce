import { type DateString, type Leaderboard, formatDate, mondayOfWeek } from '@fitness/core';
import { format } from 'date-fns/format';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { useNow } from '@/lib/hooks/time/useNow';
import { isOnline, useConnection } from '@/stores/connection';

const MOMENT_PATTERN = 'EEE d MMM, HH:mm';
const MARGINS = 'mx-4 mb-2';

interface TableNoticeProps {
  table: Leaderboard;
  today: DateString;
  /** The last try to fetch it failed. */
  failed: boolean;
}

/** What to know before reading the table. It stays above the rows, which may open scrolled. */
export function TableNotice({ table, today, failed }: TableNoticeProps): ReactElement | null {
  const { finalAt, endsAt, asOf } = table;
  const hasEnded = useNow() >= Date.parse(endsAt);
  const online = useConnection(isOnline);
  const monday = mondayOfWeek(table.week);
  if (!finalAt) return null;

  if (failed || !online) {
    const message = `This table is from ${format(asOf, MOMENT_PATTERN)}. It updates when you reconnect.`;
    return <Notice tone="warning" icon={CloudOff} message={message} className={MARGINS} />;
  }
  if (today < monday) {
    return (
      <Notice
        title={`Your scoring starts on ${formatDate(monday)}`}
        message="The group’s week has begun. Yours begins at midnight, your time."
        className={MARGINS}
      />
    );
  }
  const message = `Late check-ins can still land. The table is final on ${format(finalAt, MOMENT_PATTERN)}.`;
  return hasEnded ? <Notice message={message} className={MARGINS} /> : null;
}
