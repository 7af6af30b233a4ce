import type { Coordinates } from '@fitness/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { LocationProblem } from '@/components/location/LocationProblem';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useLocate } from '@/lib/hooks/location/useLocate';

export function LocateButton({ onLocated }: { onLocated: (pin: Coordinates) => void }): ReactElement {
  const { fix, error, isPending, locate } = useLocate(onLocated);

  return (
    <>
      <Button
        label="Use my current location"
        icon={LocateFixed}
        variant="outline"
        loading={isPending}
        onPress={locate}
      />
      {error && <LocationProblem error={error} onRetry={locate} className="py-2" />}
      {fix && <Notice tone="success" message={`Found you, to within ${Math.ceil(fix.accuracyM)} m.`} />}
    </>
  );
}
