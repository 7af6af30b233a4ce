import type { ReactElement } from 'react';
import { PlaceFields } from '@/components/places/PlaceFields';
import { Editor } from '@/components/settings/Editor';
import { usePlaceDraft } from '@/lib/hooks/usePlaceDraft';
import { useSave } from '@/lib/hooks/useSave';

export default function NewPlaceScreen(): ReactElement {
  const draft = usePlaceDraft();
  const saving = useSave('createPlace');

  function save(): void {
    const body = draft.check();
    if (body) saving.save({ body }, 'Place saved');
  }

  return (
    <Editor title="New place" changed={draft.changed} saving={saving} onSave={save}>
      <PlaceFields draft={draft} />
    </Editor>
  );
}
