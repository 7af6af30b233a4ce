import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';
import { CheckInButton } from '@/components/home/CheckInButton';
import { DayOffButtons } from '@/components/home/DayOffButtons';
import { GroupStandings } from '@/components/home/GroupStandings';
import { InstallHint } from '@/components/home/InstallHint';
import { LostCheckInNotice } from '@/components/home/LostCheckInNotice';
import { MyWeekCard } from '@/components/home/MyWeekCard';
import { PartnerWeeks } from '@/components/home/PartnerWeeks';
import { TodaysCheckIns } from '@/components/home/TodaysCheckIns';
import { WrapRow } from '@/components/home/WrapRow';
import { NoPartnersCard } from '@/components/partners/NoPartnersCard';
import { MySkips, SkipsToDecideRow } from '@/components/skips/HomeSkips';
import { StoryStrip } from '@/components/stories/StoryStrip';
import { LoadedTab } from '@/components/ui/loaded-tab';
import { ZoneOffer } from '@/components/zones/ZoneOffer';
import { useTraining } from '@/lib/hooks/training/useTraining';

export default function HomeTab(): ReactElement {
  // Check in is drawn first, and what lies beneath it in the background.
  const hasRest = useDeferredValue(true, false);
  return (
    <LoadedTab query={useTraining()}>
      {(training) => (
        <>
          {/* The first screen. LOOK.md says what has to fit on it. */}
          <View className="gap-3">
            <StoryStrip />
            <MyWeekCard training={training} />
            <View>
              <CheckInButton training={training} />
              <DayOffButtons training={training} />
            </View>
            {hasRest && (
              <>
                <LostCheckInNotice training={training} />
                <SkipsToDecideRow />
                <WrapRow training={training} />
                <PartnerWeeks />
              </>
            )}
          </View>
          {hasRest && (
            <>
              <ZoneOffer training={training} />
              <GroupStandings training={training} />
              <NoPartnersCard />
              <TodaysCheckIns training={training} />
              <MySkips training={training} />
              <InstallHint />
            </>
          )}
        </>
      )}
    </LoadedTab>
  );
}
