import { type CheckIn, VERDICT_EXPLANATIONS, formatDate, isVerified, mondayOf, weekOf } from '@fitness/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useHeldUpWrite } from '@/lib/hooks/check-ins/useHeldUpWrite';
import { useHasElapsed } from '@/lib/hooks/time/useHasElapsed';
import { goBack } from '@/lib/navigation/go-back';
import { usePalette } from '@/lib/theme';
import type { Training } from '@/lib/training';
import { isUnsent } from '@/stores/outbox';
import { Celebration } from './Celebration';
import { DeliveryNotice } from './DeliveryNotice';
import { GroupRanks } from './GroupRanks';

const DOUBLE_TAP_MS = 400;

/** It appears where Submit was, so the second half of a double tap must not close the result. */
function DoneButton(): ReactElement {
  return <Button label="Done" disabled={!useHasElapsed(DOUBLE_TAP_MS)} onPress={goBack} />;
}

export function ResultStep({ checkIn, training }: { checkIn: CheckIn; training: Training }): ReactElement {
  const palette = usePalette();
  const { verdict, date } = checkIn;
  const heldUp = useHeldUpWrite(checkIn.id);
  const didCount = verdict === 'counted';
  // A photo taken late on Sunday belongs to that week, even when it is submitted on Monday.
  const week = weekOf(training.ledger.facts, mondayOf(date), training.moment);
  const isThisWeek = week.monday === training.week.monday;
  const countedTitle = week.outcome === 'qualified' ? 'Week complete!' : 'Session counted!';
  const heldUpTitle = heldUp && (isUnsent(heldUp) ? 'Waiting to send' : 'Not counted');

  return (
    <View className="flex-1 overflow-hidden">
      <Screen className="justify-center" footer={<DoneButton />}>
        <View className="items-center gap-2 pb-4">
          <Icon
            as={didCount ? Trophy : Camera}
            size={60}
            strokeWidth={1.5}
            color={didCount ? palette.warning : palette.mutedForeground}
          />
          <Text variant="title" className="mt-2 text-center">
            {didCount ? (heldUpTitle ?? countedTitle) : 'Saved, not counted'}
          </Text>
          <Text tone="muted" className="max-w-full text-center">
            {`${checkIn.placeName}\n${formatDate(date)}, ${checkIn.localTime}`}
          </Text>
        </View>
        <View className="flex-row gap-4">
          <StatTile
            testID="result-progress"
            icon={CalendarCheck}
            label={isThisWeek ? 'This week' : 'Last week'}
            value={`${week.sessions}/${week.target}`}
          />
          <StatTile
            testID="result-streak"
            icon={Flame}
            tone="warning"
            label="Week streak"
            value={training.streak.current}
          />
        </View>
        {!didCount && (
          <Notice
            tone={isVerified(verdict) ? 'info' : 'warning'}
            title={isVerified(verdict) ? undefined : 'Unverified'}
            message={VERDICT_EXPLANATIONS[verdict]}
          />
        )}
        {isThisWeek && <GroupRanks training={training} />}
        {heldUp && <DeliveryNotice write={heldUp} />}
      </Screen>
      {didCount && <Celebration />}
    </View>
  );
}
