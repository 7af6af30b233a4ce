import { type CheckIn, VERDICT_EXPLANATIONS, formatDate, isVerified, mondayOf, weekOf } from '@fitness/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { PausedWeekNotice } from '@/components/routine/PausedWeekNotice';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { announceCheckIn } from '@/lib/check-ins/announce';
import { useDelivery } from '@/lib/hooks/check-ins/useDelivery';
import { goBack } from '@/lib/navigation/go-back';
import { usePalette } from '@/lib/theme';
import type { Training } from '@/lib/training';
import { weekScore } from '@/lib/wording/weeks';
import { isOnline, useConnection } from '@/stores/connection';
import { isUnsent } from '@/stores/outbox';
import { Celebration } from './Celebration';
import { DeliveryNotice } from './DeliveryNotice';
import { GroupRanks } from './GroupRanks';

/** Shows at once, and celebrates only when the server has said that the check-in counts. */
export function ResultStep({
  checkIn: submitted,
  training,
}: {
  checkIn: CheckIn;
  training: Training;
}): ReactElement {
  const palette = usePalette();
  const { checkIn, unconfirmed } = useDelivery(submitted);
  const { verdict, date } = checkIn;
  const isConfirmed = !unconfirmed;
  const isQueued = !isConfirmed && isUnsent(unconfirmed);
  const isOnItsWay = useConnection(isOnline) && unconfirmed?.status === 'waiting';
  const didCount = isConfirmed && verdict === 'counted';
  // A photo taken late on Sunday belongs to that week, even when it is submitted on Monday.
  const week = weekOf(training.ledger.facts, mondayOf(date), training.moment);
  const isThisWeek = week.monday === training.week.monday;
  const weekLabel = isThisWeek ? 'This week' : 'Last week';
  const countedTitle = week.outcome === 'qualified' ? 'Week complete!' : 'Session counted!';
  const confirmedTitle = didCount ? countedTitle : 'Saved, not counted';
  const queuedTitle = isOnItsWay ? 'Sending…' : 'Waiting to send';
  const unconfirmedTitle = isQueued ? queuedTitle : 'Not counted';
  const plainIcon = isQueued ? CloudUpload : Camera;

  const announce = useEffectEvent(() => announceCheckIn(checkIn));
  useEffect(() => {
    if (isConfirmed) announce();
  }, [isConfirmed]);

  return (
    <View className="flex-1 overflow-hidden">
      <Screen className="justify-center" footer={<Button label="Done" onPress={goBack} />}>
        <View className="items-center gap-2 pb-4">
          <Icon
            as={didCount ? Trophy : plainIcon}
            size={60}
            strokeWidth={1.5}
            color={didCount ? palette.warning : palette.mutedForeground}
          />
          <Text variant="title" aria-live="polite" className="mt-2 text-center">
            {isConfirmed ? confirmedTitle : unconfirmedTitle}
          </Text>
          <Text tone="muted" className="max-w-full text-center">
            {`${checkIn.placeName}\n${formatDate(date)}, ${checkIn.localTime}`}
          </Text>
        </View>
        <View className="flex-row gap-4">
          <StatTile
            testID="result-progress"
            icon={CalendarCheck}
            label={isQueued ? 'Week, once sent' : weekLabel}
            value={weekScore(week)}
          />
          <StatTile
            testID="result-streak"
            icon={Flame}
            tone="warning"
            label={isQueued ? 'Streak, once sent' : 'Week streak'}
            value={training.streak.current}
          />
        </View>
        {verdict !== 'counted' && (
          <Notice
            tone={isVerified(verdict) ? 'info' : 'warning'}
            title={isVerified(verdict) ? undefined : 'Unverified'}
            message={VERDICT_EXPLANATIONS[verdict]}
          />
        )}
        {unconfirmed && (
          <DeliveryNotice write={unconfirmed} isOnItsWay={isOnItsWay} offsets={training.offsets} />
        )}
        {isThisWeek && verdict === 'counted' && <PausedWeekNotice training={training} />}
        {isThisWeek && <GroupRanks training={training} isQueued={isQueued} />}
      </Screen>
      {didCount && <Celebration />}
    </View>
  );
}
