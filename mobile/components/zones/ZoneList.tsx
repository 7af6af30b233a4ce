import { wallClockWithOffset } from '@fitness/core';
import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Loaded } from '@/components/ui/loaded';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useNow } from '@/lib/hooks/time/useNow';
import { useZones } from '@/lib/hooks/zones/queries';
import { usePhoneZone } from '@/lib/hooks/zones/usePhoneZone';
import { cityOf } from '@/lib/wording/zones';
import { type Zone, searchZones } from '@/lib/zones';

interface ZoneListProps {
  current: string;
  onPick: (zone: Zone) => void;
}

/** Fills a screen that does not scroll. The current zone and the phone's come first. */
export function ZoneList({ current, onPick }: ZoneListProps): ReactElement {
  const query = useZones();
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
        onPress={() => onPick({ name, offsetMinutes })}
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
