import type { ReactElement } from 'react';
import { LoadedAccount } from '@/components/account/LoadedAccount';
import { Wizard } from '@/components/onboarding/Wizard';
import { useMe } from '@/lib/hooks/account/useMe';

export default function OnboardingScreen(): ReactElement {
  return <LoadedAccount query={useMe()}>{(me) => <Wizard me={me} />}</LoadedAccount>;
}
