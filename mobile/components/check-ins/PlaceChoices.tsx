import { type Coordinates, type Place, placesByDistance } from '@fitness/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceCard } from '@/components/ui/choice-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatDistance } from '@/lib/wording/measures';

/** Places out of reach are listed only to explain the verdict, so the nearest few are enough. */
const NEAREST_SHOWN = 3;

interface PlaceChoicesProps {
  fix: Coordinates;
  places: Place[];
  selectedId: string | null;
  /** What the spot is called when it is at no saved place. */
  areaName: string;
  onPick: (placeId: string | null) => void;
}

export function PlaceChoices({ fix, places, selectedId, areaName, onPick }: PlaceChoicesProps): ReactElement {
  const shown = placesByDistance(fix, places).filter(({ inside }, rank) => inside || rank < NEAREST_SHOWN);
  return (
    <View role="radiogroup" aria-label="Place" className="gap-2">
      {selectedId === null && (
        <ChoiceCard
          icon={MapPinOff}
          title={areaName}
          subtitle="Unregistered place"
          selected
          onPress={() => onPick(null)}
        />
      )}
      {shown.map(({ place, distanceM, inside }) =>
        inside ? (
          <ChoiceCard
            key={place.id}
            icon={MapPin}
            title={place.name}
            subtitle={`${formatDistance(distanceM)} away`}
            selected={place.id === selectedId}
            onPress={() => onPick(place.id)}
          />
        ) : (
          <View key={place.id} accessible className="flex-row items-center gap-3 px-4 py-2">
            <Icon as={MapPin} tone="muted" size={24} />
            <View className="flex-1">
              <Text tone="muted" className="font-medium">
                {place.name}
              </Text>
              <Text variant="muted">
                {formatDistance(distanceM)} away, outside its {place.radiusM} m radius
              </Text>
            </View>
          </View>
        ),
      )}
    </View>
  );
}
