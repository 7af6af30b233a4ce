import type { ReactElement } from 'react';
import { Challenge } from '@/components/progress/Challenge';
import { LoadedTab } from '@/components/shell/LoadedTab';
import { useRouteQuery } from '@/lib/hooks/useRoute';

export default function ChallengeTab(): ReactElement {
  return (
    <LoadedTab query={useRouteQuery('getChallenge', {})}>
      {(challenge) => <Challenge {...challenge} />}
    </LoadedTab>
  );
}
