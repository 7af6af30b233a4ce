import type { Coordinates } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { errorTextOf } from '@/lib/api/errors';
import { useSystemBack } from '@/lib/hooks/navigation/useSystemBack';
import { newPlaceAt, usePlaceDraft } from '@/lib/hooks/places/usePlaceDraft';
import { useCreatePlace } from '@/lib/hooks/places/writes';

/** Saves the spot of a check-in as a place. */
export function NamePlaceForm({ fix, onClose }: { fix: Coordinates; onClose: () => void }): ReactElement {
  const draft = usePlaceDraft(undefined, newPlaceAt(fix));
  const saving = useCreatePlace();
  useSystemBack(onClose);

  function save(): void {
    const body = draft.check();
    if (body) saving.mutate({ body }, { onSuccess: onClose });
  }

  return (
    <>
      <TextField
        autoFocus
        label="Place name"
        placeholder="My gym"
        hint={`Check-ins within ${draft.values.radiusM} m of here will show this name.`}
        value={draft.values.name}
        error={draft.errors.name ?? (saving.error && errorTextOf(saving.error))}
        onChangeText={(name) => draft.change({ name })}
        onSubmitEditing={save}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <View className="flex-row gap-3">
        <Button label="Cancel" variant="outline" disabled={saving.isPending} onPress={onClose} />
        <Button label="Save place" className="flex-1" loading={saving.isPending} onPress={save} />
      </View>
    </>
  );
}
