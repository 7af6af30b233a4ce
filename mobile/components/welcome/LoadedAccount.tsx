import type { ReactElement, ReactNode } from 'react';
import { Loaded } from '@/components/Loaded';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import type { Loadable } from '@/lib/hooks/loadable';
import { signOut } from '@/lib/session/lifecycle';

interface LoadedAccountProps<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** An account's first load. Settings cannot be reached yet, so a failure offers its own way out. */
export function LoadedAccount<Data>({ query, children }: LoadedAccountProps<Data>): ReactElement {
  const content = <Loaded query={query}>{children}</Loaded>;
  if (query.data !== undefined) return content;
  return (
    <Screen
      scroll={false}
      footer={query.error && <Button label="Sign out" variant="ghost" onPress={signOut} />}
    >
      {content}
    </Screen>
  );
}
