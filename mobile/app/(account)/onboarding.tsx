import type { ReactElement } from 'react';
import { LoadedAccount } from '@/components/welcome/LoadedAccount';
import { Wizard } from '@/components/onboarding/Wizard';
import { useMe } from '@/lib/hooks/useMe';

export default function OnboardingScreen(): ReactElement {
  return <LoadedAccount query={useMe()}>{(me) => <Wizard me={me} />}</LoadedAccount>;
}
