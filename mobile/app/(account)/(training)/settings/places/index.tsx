import { LIMITS } from '@fitness/core';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OutboxEntries } from '@/components/outbox/OutboxEntries';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Loaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { usePlaces } from '@/lib/hooks/places/usePlaces';

export default function PlacesScreen(): ReactElement {
  const query = usePlaces();
  const footer =
    (query.data?.length ?? 0) < LIMITS.places ? (
      <Button label="Add a place" icon={Plus} onPress={() => router.push('/settings/places/new')} />
    ) : (
      <Notice message={`You can keep ${LIMITS.places} places. Delete one to add another.`} />
    );

  return (
    <Screen title="Places" footer={footer}>
      <OutboxEntries kinds={['createPlace', 'updatePlace', 'deletePlace']} />
      <Loaded query={query}>
        {(places) =>
          places.length === 0 ? (
            <EmptyState
              icon={MapPin}
              title="No places yet"
              text="For now, a check-in counts anywhere. Save your gym, and check-ins will show that you were there."
            />
          ) : (
            <View>
              <Text variant="muted" className="pb-2">
                A check-in counts when you are inside one of these places.
              </Text>
              {places.map(({ id, name, radiusM }) => (
                <ListRow
                  key={id}
                  icon={MapPin}
                  title={name}
                  subtitle={`Within ${radiusM} m`}
                  onPress={() => router.push(`/settings/places/${id}`)}
                  className="border-b border-border"
                />
              ))}
            </View>
          )
        }
      </Loaded>
    </Screen>
  );
}
