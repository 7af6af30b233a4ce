import type { ReactElement } from 'react';
import { LoadedAccount } from '@/components/welcome/LoadedAccount';
import { useTraining } from '@/lib/hooks/useTraining';
import { useSession } from '@/stores/session';
import type { Reader } from './useOffer';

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
  const signedIn = useSession((state) => state.session !== null);
  return signedIn ? <AccountReader>{children}</AccountReader> : children('signed-out');
}
