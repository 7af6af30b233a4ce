import { wallClockWithOffset } from '@fitness/core';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { Loaded } from '@/components/Loaded';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useNow } from '@/lib/hooks/useNow';
import { usePhoneZone } from '@/lib/hooks/usePhoneZone';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { type Zone, cityOf, searchZones } from '@/lib/zones';

interface ZoneListProps {
  current: string;
  onPick: (zoneName: string) => void;
}

/** Fills a screen that does not scroll. The current zone and the phone's come first. */
export function ZoneList({ current, onPick }: ZoneListProps): ReactElement {
  const query = useRouteQuery('listTimezones', {});
  const phoneZone = usePhoneZone();
  const nowMs = useNow();
  const [search, setSearch] = useState('');
  const rank = ({ name }: Zone): number => (name === current ? 2 : Number(name === phoneZone));

  function row({ item: { name, offsetMinutes } }: { item: Zone }): ReactElement {
    const note = name === current ? ' · Current' : name === phoneZone ? ' · This phone' : '';
    return (
      <ListRow
        title={cityOf(name)}
        subtitle={name + note}
        tone={name === current ? 'primary' : undefined}
        trailing={
          <View className="flex-row items-center gap-2">
            {name === current && <Icon as={Check} tone="primary" />}
            <Text variant="muted">{wallClockWithOffset(nowMs, offsetMinutes).time}</Text>
          </View>
        }
        chevron={false}
        onPress={() => onPick(name)}
        className="border-b border-border px-4"
      />
    );
  }

  return (
    <>
      <TextField
        label="Search time zones"
        placeholder="City, country or time zone"
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
        enterKeyHint="search"
        className="p-4"
      />
      <Loaded query={query}>
        {({ timezones }) => (
          <FlashList
            data={searchZones(timezones, search).sort((first, second) => rank(second) - rank(first))}
            renderItem={row}
            keyExtractor={({ name }) => name}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title="No time zone matches"
                text="Try your capital, or the largest city that shares your time."
              />
            }
          />
        )}
      </Loaded>
    </>
  );
}
