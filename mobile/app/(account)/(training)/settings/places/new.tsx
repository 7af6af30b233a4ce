import type { ReactElement } from 'react';
import { PlaceFields } from '@/components/places/PlaceFields';
import { Editor } from '@/components/ui/editor';
import { usePlaceDraft } from '@/lib/hooks/places/usePlaceDraft';
import { useCreatePlace } from '@/lib/hooks/places/writes';

export default function NewPlaceScreen(): ReactElement {
  const draft = usePlaceDraft();
  const saving = useCreatePlace();

  function save(): void {
    const body = draft.check();
    if (body) saving.mutate({ body });
  }

  return (
    <Editor title="New place" changed={draft.changed} saving={saving} onSave={save}>
      <PlaceFields draft={draft} />
    </Editor>
  );
}
