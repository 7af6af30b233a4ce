import type { ReactElement } from 'react';
import { Challenge } from '@/components/progress/Challenge';
import { LoadedTab } from '@/components/ui/loaded-tab';
import { useChallenge } from '@/lib/hooks/progress/queries';

export default function ChallengeTab(): ReactElement {
  return <LoadedTab query={useChallenge()}>{(challenge) => <Challenge {...challenge} />}</LoadedTab>;
}
