import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { BlockedRow } from '@/components/safety/BlockedRow';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useBlocked } from '@/lib/hooks/safety/useBlocked';

export default function BlockedScreen(): ReactElement {
  return (
    <Screen title="Blocked">
      <Loaded query={useBlocked()}>
        {({ blocked }) =>
          blocked.length === 0 ? (
            <EmptyState
              icon={Ban}
              title="Nobody is blocked"
              text="You can block someone from their message, their partner card or a group’s member list."
            />
          ) : (
            <>
              <Text variant="muted">
                Unblocking shows their posts in your groups again. It does not bring back a partnership.
              </Text>
              {blocked.map((person) => (
                <BlockedRow key={person.userId} person={person} />
              ))}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
