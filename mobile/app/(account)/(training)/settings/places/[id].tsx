import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SavedPlace } from '@/components/places/SavedPlace';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { usePlaces } from '@/lib/hooks/places/usePlaces';

export default function EditPlaceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title="Edit place" query={usePlaces()}>
      {(places) => <SavedPlace key={id} id={id} places={places} />}
    </LoadedScreen>
  );
}
