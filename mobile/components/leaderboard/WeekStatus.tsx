import type { Leaderboard } from '@fitness/core';
import { format } from 'date-fns/format';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { useNow } from '@/lib/hooks/time/useNow';
import { timeLeft } from '@/lib/wording/leaderboard';
import { isOnline, useConnection } from '@/stores/connection';
import { ScoringRules } from './ScoringRules';

const MOMENT_PATTERN = 'EEE d MMM, HH:mm';

/** How far the week has got, and how far the table can be trusted. */
export function WeekStatus({ table, failed }: { table: Leaderboard; failed: boolean }): ReactElement {
  const { finalAt, endsAt, asOf } = table;
  const leftMs = Date.parse(endsAt) - useNow();
  const online = useConnection(isOnline);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          {finalAt && leftMs > 0 && <Badge label={timeLeft(leftMs)} tone="primary" icon={Clock} />}
          {finalAt ? <Badge label="Provisional" /> : <Badge label="Final" tone="success" icon={Flag} />}
        </View>
        <ScoringRules />
      </View>
      {finalAt && leftMs <= 0 && (
        <Notice
          message={`Late check-ins can still land. The table is final on ${format(finalAt, MOMENT_PATTERN)}.`}
        />
      )}
      {finalAt && (failed || !online) && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message={`This table is from ${format(asOf, MOMENT_PATTERN)}. It updates when you reconnect.`}
        />
      )}
    </View>
  );
}
