import { type Coordinates, type Place, placesByDistance } from '@fitness/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceCard } from '@/components/ui/choice-card';
import { formatDistance } from '@/lib/check-in/distance';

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
      {shown.map(({ place, distanceM, inside }) => (
        <ChoiceCard
          key={place.id}
          icon={MapPin}
          title={place.name}
          subtitle={`${formatDistance(distanceM)} away, ${inside ? 'within' : 'outside'} its ${place.radiusM} m`}
          selected={place.id === selectedId}
          disabled={!inside}
          onPress={() => onPick(place.id)}
        />
      ))}
    </View>
  );
}
