import type { ReactElement } from 'react';
import { LoadedAccount } from '@/components/welcome/LoadedAccount';
import { useTraining } from '@/lib/hooks/useTraining';
import { InviteOffer } from './InviteOffer';

export function AccountInviteOffer({ token }: { token: string }): ReactElement {
  return (
    <LoadedAccount query={useTraining()}>
      {({ ledger }) => <InviteOffer token={token} reader={ledger.facts.routine ? 'ready' : 'onboarding'} />}
    </LoadedAccount>
  );
}
