import type { Coordinates } from '@fitness/core';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useEffect, useRef } from 'react';
import { LocationProblem } from '@/components/location/LocationProblem';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { getCurrentFix } from '@/lib/location/current-fix';
import { asLocationError } from '@/lib/location/errors';

export function LocateButton({ onLocated }: { onLocated: (pin: Coordinates) => void }): ReactElement {
  const search = useRef<AbortController>(null);
  const fix = useMutation({ mutationFn: (signal: AbortSignal) => getCurrentFix(signal), retry: false });
  useEffect(() => () => search.current?.abort(), []);

  function locate(): void {
    search.current = new AbortController();
    fix.mutate(search.current.signal, { onSuccess: ({ lat, lng }) => onLocated({ lat, lng }) });
  }

  return (
    <>
      <Button
        label="Use my current location"
        icon={LocateFixed}
        variant="outline"
        loading={fix.isPending}
        onPress={locate}
      />
      {fix.error && <LocationProblem error={asLocationError(fix.error)} onRetry={locate} className="py-2" />}
      {fix.data && (
        <Notice tone="success" message={`Found you, to within ${Math.ceil(fix.data.accuracyM)} m.`} />
      )}
    </>
  );
}
