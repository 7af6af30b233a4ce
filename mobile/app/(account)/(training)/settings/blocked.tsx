import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BlockedRow } from '@/components/safety/BlockedRow';
import { PastCompanions } from '@/components/safety/PastCompanions';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useBlocked } from '@/lib/hooks/safety/queries';

export default function BlockedScreen(): ReactElement {
  return (
    <Screen title="Block or report">
      <Loaded query={useBlocked()}>
        {({ blocked }) => (
          <View className="gap-1">
            <Text variant="heading">{blocked.length === 0 ? 'Nobody is blocked' : 'Blocked'}</Text>
            <Text variant="muted">
              {blocked.length === 0
                ? 'You can block or report someone from their message, their partner card or a group’s member list. Once you have parted, you can do it here.'
                : 'Unblocking lets you see each other’s posts in your groups again. It does not bring back a partnership.'}
            </Text>
            {blocked.map((person) => (
              <BlockedRow key={person.userId} person={person} />
            ))}
          </View>
        )}
      </Loaded>
      <PastCompanions />
    </Screen>
  );
}
