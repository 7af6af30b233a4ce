import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import type { Loadable } from '@/lib/hooks/api/loadable';
import { signOut } from '@/lib/login/lifecycle';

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
