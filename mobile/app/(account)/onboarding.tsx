import type { ReactElement } from 'react';
import { Loaded } from '@/components/Loaded';
import { Wizard } from '@/components/onboarding/Wizard';
import { useMe } from '@/lib/hooks/useMe';

export default function OnboardingScreen(): ReactElement {
  return <Loaded query={useMe()}>{(me) => <Wizard me={me} />}</Loaded>;
}
