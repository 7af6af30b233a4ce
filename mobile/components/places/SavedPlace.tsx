import type { Place } from '@fitness/core';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { Editor } from '@/components/ui/editor';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { usePlaceDraft } from '@/lib/hooks/places/usePlaceDraft';
import { useDeletePlace, useUpdatePlace } from '@/lib/hooks/places/writes';
import { PlaceFields } from './PlaceFields';

const WITHOUT_PLACES =
  'It is your last place. Without one, a check-in counts anywhere and is marked "unregistered place".';

export function SavedPlace({ id, places }: { id: string; places: Place[] }): ReactElement {
  const listed = places.find((place) => place.id === id);
  // A queued deletion takes the place off the list while this screen is still open.
  const [opened] = useState(listed);
  const place = listed ?? opened;
  if (place) return <PlaceEditor place={place} isLast={places.every((other) => other.id === id)} />;
  return (
    <Screen title="Edit place">
      <EmptyState
        icon={MapPinOff}
        title="This place is not saved"
        text="It may have been deleted. Go back to see your places."
      />
    </Screen>
  );
}

function PlaceEditor({ place, isLast }: { place: Place; isLast: boolean }): ReactElement {
  const draft = usePlaceDraft(place);
  const saving = useUpdatePlace();
  const deleting = useDeletePlace();

  function save(): void {
    const checked = draft.check();
    if (!checked) return;
    const { id, ...body } = checked;
    saving.mutate({ params: { id }, body });
  }

  return (
    <Editor
      title="Edit place"
      changed={draft.changed}
      saving={saving}
      finished={saving.isSuccess || deleting.isSuccess}
      onSave={save}
    >
      <PlaceFields draft={draft} />
      <ConfirmAction
        title={`Delete ${place.name}?`}
        message={`${isLast ? WITHOUT_PLACES : 'Check-ins there will no longer count.'} Past check-ins stay as they are.`}
        confirmLabel="Delete"
        destructive
        onConfirm={() => deleting.mutateAsync({ params: { id: place.id } })}
      >
        {(ask) => (
          <ListRow
            icon={Trash}
            title="Delete place"
            tone="destructive"
            chevron={false}
            onPress={ask}
            className="border-t border-border"
          />
        )}
      </ConfirmAction>
    </Editor>
  );
}
