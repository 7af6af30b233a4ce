import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { LostCheckInNotice } from '@/components/home/LostCheckInNotice';
import { InstallHint } from '@/components/home/InstallHint';
import { RiskBanners } from '@/components/home/RiskBanners';
import { StreakCard } from '@/components/home/StreakCard';
import { ThisWeekCard } from '@/components/home/ThisWeekCard';
import { TodaysCheckIns } from '@/components/home/TodaysCheckIns';
import { NoPartnersCard } from '@/components/partners/NoPartnersCard';
import { MySkips, SkipsToDecide, SkipsToDecideRow } from '@/components/skips/HomeSkips';
import { StoryStrip } from '@/components/stories/StoryStrip';
import { Button } from '@/components/ui/button';
import { LoadedTab } from '@/components/ui/loaded-tab';
import { ZoneOffer } from '@/components/zones/ZoneOffer';
import { useTraining } from '@/lib/hooks/training/useTraining';

export default function HomeTab(): ReactElement {
  return (
    <LoadedTab query={useTraining()}>
      {(training) => (
        <>
          <SkipsToDecideRow />
          <StreakCard streak={training.streak} />
          <Button
            label="Check in"
            icon={Camera}
            onPress={() => router.push('/check-in')}
            className="min-h-14"
          />
          <LostCheckInNotice training={training} />
          <ThisWeekCard training={training} />
          <ZoneOffer training={training} />
          <SkipsToDecide />
          <RiskBanners training={training} />
          <StoryStrip />
          <TodaysCheckIns today={training.today} />
          <MySkips training={training} />
          <InstallHint />
          <NoPartnersCard />
        </>
      )}
    </LoadedTab>
  );
}
