import type { ReactElement } from 'react';
import { OfferList } from '@/components/rewards/OfferList';
import { LoadedTab } from '@/components/shell/LoadedTab';
import { useRouteQuery } from '@/lib/hooks/useRoute';

export default function RewardsTab(): ReactElement {
  return (
    <LoadedTab query={useRouteQuery('listOffers', {})}>
      {({ offers }) => <OfferList offers={offers} />}
    </LoadedTab>
  );
}
