import type { ReactElement } from 'react';
import { LoadedAccount } from '@/components/account/LoadedAccount';
import type { Reader } from '@/lib/hooks/invites/useOffer';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { useLogin } from '@/stores/login';

interface LinkReaderProps {
  children: (reader: Reader) => ReactElement;
}

function AccountReader({ children }: LinkReaderProps): ReactElement {
  return (
    <LoadedAccount query={useTraining()}>
      {({ ledger }) => children(ledger.facts.routine ? 'ready' : 'onboarding')}
    </LoadedAccount>
  );
}

/** For a link's screen, which is outside the guarded routes: they would forget the link of someone signed out. */
export function LinkReader({ children }: LinkReaderProps): ReactElement {
  const signedIn = useLogin((state) => state.login !== null);
  return signedIn ? <AccountReader>{children}</AccountReader> : children('signed-out');
}
