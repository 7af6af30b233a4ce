import type { ReactElement } from 'react';
import { OfferList } from '@/components/rewards/OfferList';
import { LoadedTab } from '@/components/ui/loaded-tab';
import { useRewardOffers } from '@/lib/hooks/rewards/queries';

export default function RewardsTab(): ReactElement {
  return <LoadedTab query={useRewardOffers()}>{({ offers }) => <OfferList offers={offers} />}</LoadedTab>;
}
