import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { RiskBanners } from '@/components/at-risk/RiskBanners';
import { StreakCard } from '@/components/home/StreakCard';
import { ThisWeekCard } from '@/components/home/ThisWeekCard';
import { TodaysCheckIns } from '@/components/home/TodaysCheckIns';
import { Loaded } from '@/components/Loaded';
import { NoPartnersCard } from '@/components/partners/NoPartnersCard';
import { ZoneOffer } from '@/components/settings/ZoneOffer';
import { MySkips, SkipsToDecide } from '@/components/skips/HomeSkips';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { usePullToRefresh } from '@/lib/hooks/usePullToRefresh';
import { useTraining } from '@/lib/hooks/useTraining';

export default function HomeTab(): ReactElement {
  const query = useTraining();
  const pullToRefresh = usePullToRefresh();
  return (
    <Screen edges={[]} {...pullToRefresh} className="pb-24">
      <Loaded query={query}>
        {(training) => (
          <>
            <SkipsToDecide />
            <ZoneOffer />
            <StreakCard streak={training.streak} />
            <ThisWeekCard training={training} />
            <Button
              label="Check in"
              icon={Camera}
              onPress={() => router.push('/check-in')}
              className="min-h-14"
            />
            <RiskBanners training={training} />
            <TodaysCheckIns today={training.today} />
            <MySkips isAtRisk={Boolean(training.risk)} />
            <NoPartnersCard />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
