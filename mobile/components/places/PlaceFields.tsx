import { PLACE_RADIUS_M } from '@fitness/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { PlaceDraft } from '@/lib/hooks/places/usePlaceDraft';
import { LocateButton } from './LocateButton';
import { PlaceMap } from './PlaceMap';

const RADIUS_STEP_M = 25;
const COORDINATE_DECIMALS = 4;

export function PlaceFields({ draft: { values, errors, change } }: { draft: PlaceDraft }): ReactElement {
  const { name, pin, radiusM } = values;
  return (
    <>
      <TextField
        label="Place name"
        placeholder="My gym"
        value={name}
        error={errors.name}
        onChangeText={(typed) => change({ name: typed })}
        autoCapitalize="words"
      />
      <LocateButton onLocated={(found) => change({ pin: found })} />
      {errors.pin ? <Notice tone="error" message={errors.pin} /> : null}
      <PlaceMap pin={pin} radiusM={radiusM} onPinChange={(moved) => change({ pin: moved })} />
      <Stepper
        label="Radius"
        value={radiusM}
        min={PLACE_RADIUS_M.min}
        max={PLACE_RADIUS_M.max}
        step={RADIUS_STEP_M}
        format={(metres) => `${metres} m`}
        onChange={(metres) => change({ radiusM: metres })}
      />
      {pin && (
        <Text variant="muted">
          Pinned at {pin.lat.toFixed(COORDINATE_DECIMALS)}, {pin.lng.toFixed(COORDINATE_DECIMALS)}. Only you
          can see this position.
        </Text>
      )}
    </>
  );
}
