import { type CheckIn, VERDICT_EXPLANATIONS, formatDate, isVerified, mondayOf, weekOf } from '@fitness/core';
import { Image } from 'expo-image';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { PausedWeekNotice } from '@/components/routine/PausedWeekNotice';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { announceCheckIn } from '@/lib/check-ins/announce';
import { useDelivery } from '@/lib/hooks/check-ins/useDelivery';
import { useNewMedals } from '@/lib/hooks/progress/useNewMedals';
import { goBack } from '@/lib/navigation/go-back';
import { usePalette } from '@/lib/theme';
import type { Training } from '@/lib/training';
import { resultTitle } from '@/lib/wording/check-in-result';
import { weekScore } from '@/lib/wording/weeks';
import { isOnline, useConnection } from '@/stores/connection';
import { isUnsent } from '@/stores/outbox';
import { Celebration } from './Celebration';
import { DeliveryNotice } from './DeliveryNotice';
import { GroupRanks } from './GroupRanks';
import { CompletedWeek, NewMedal } from './Milestones';

/** Of the screen's height. The photo gives way to a completed week or a medal, which must be seen without scrolling. */
const PHOTO_SHARE = 0.36;
const MILESTONE_SHARE = 0.08;

interface ResultStepProps {
  checkIn: CheckIn;
  photoUri: string;
  /** As it was before the photo. */
  before: Training;
  training: Training;
}

/** Shows at once, and celebrates only when the server has said that the check-in counts. */
export function ResultStep({
  checkIn: submitted,
  photoUri,
  before,
  training,
}: ResultStepProps): ReactElement {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const earned = useNewMedals(submitted.capturedAt);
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
  const wasComplete = weekOf(before.ledger.facts, week.monday, training.moment).outcome === 'qualified';
  const completesWeek = didCount && week.outcome === 'qualified' && !wasComplete;
  const medals = didCount ? earned : [];
  const photoShare = PHOTO_SHARE - MILESTONE_SHARE * (Number(completesWeek) + Number(medals.length > 0));
  const plainIcon = isQueued ? CloudUpload : Camera;

  const announce = useEffectEvent(() => announceCheckIn(checkIn));
  useEffect(() => {
    if (isConfirmed) announce();
  }, [isConfirmed]);

  return (
    <View className="flex-1 overflow-hidden">
      <Screen className="justify-center" footer={<Button label="Done" onPress={goBack} />}>
        <View className="overflow-hidden rounded-xl bg-muted" style={{ height: height * photoShare }}>
          <Image
            source={photoUri}
            accessibilityLabel="Your check-in photo"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View className="-mt-11 items-center gap-1">
          <View className="h-14 w-14 items-center justify-center rounded-full border border-border bg-card">
            <Icon
              as={didCount ? Trophy : plainIcon}
              size={28}
              color={didCount ? palette.warning : palette.mutedForeground}
            />
          </View>
          <Text variant="title" aria-live="polite" className="text-center">
            {resultTitle({ completesWeek, didCount, isConfirmed, isOnItsWay, isQueued })}
          </Text>
          <Text tone="muted" className="max-w-full text-center">
            {`${checkIn.placeName} · ${formatDate(date)}, ${checkIn.localTime}`}
          </Text>
        </View>
        {unconfirmed && (
          <DeliveryNotice write={unconfirmed} isOnItsWay={isOnItsWay} offsets={training.offsets} />
        )}
        {medals.map((code) => (
          <NewMedal key={code} code={code} />
        ))}
        {completesWeek ? (
          <CompletedWeek week={week} streak={training.streak.current} today={training.today} />
        ) : (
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
        )}
        {verdict !== 'counted' && (
          <Notice
            tone={isVerified(verdict) ? 'info' : 'warning'}
            title={isVerified(verdict) ? undefined : 'Unverified'}
            message={VERDICT_EXPLANATIONS[verdict]}
          />
        )}
        {isThisWeek && verdict === 'counted' && <PausedWeekNotice training={training} />}
        {isThisWeek && <GroupRanks training={training} isQueued={isQueued} />}
      </Screen>
      {didCount && <Celebration />}
    </View>
  );
}
