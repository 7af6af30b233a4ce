import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { CheckInFlow } from '@/components/check-ins/CheckInFlow';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { usePlaces } from '@/lib/hooks/places/usePlaces';
import { useTraining } from '@/lib/hooks/training/useTraining';

export default function CheckInScreen(): ReactElement {
  const focused = useIsFocused();
  const places = usePlaces();
  const training = useTraining();

  if (places.data && training.data) {
    return <CheckInFlow places={places.data} training={training.data} focused={focused} />;
  }
  return (
    <Screen title="Check in" nav="close">
      <Loaded<unknown> query={places.data ? training : places}>{() => null}</Loaded>
    </Screen>
  );
}
