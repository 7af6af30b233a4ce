import type { ReactElement } from 'react';
import { Editor } from '@/components/settings/Editor';
import { LoadedScreen } from '@/components/settings/LoadedScreen';
import { NameField, nameSchema } from '@/components/settings/NameField';
import { useDraft } from '@/lib/hooks/useDraft';
import { useMe } from '@/lib/hooks/useMe';
import { useSave } from '@/lib/hooks/useSave';

function NameEditor({ displayName }: { displayName: string }): ReactElement {
  const draft = useDraft(nameSchema, { displayName });
  const saving = useSave('updateMe');

  function save(): void {
    const body = draft.check();
    if (body) saving.save({ body }, 'Name saved');
  }

  return (
    <Editor title="Name" changed={draft.changed} saving={saving} onSave={save}>
      <NameField draft={draft} onSubmit={save} />
    </Editor>
  );
}

export default function NameScreen(): ReactElement {
  return (
    <LoadedScreen title="Name" query={useMe()}>
      {({ displayName }) => <NameEditor displayName={displayName} />}
    </LoadedScreen>
  );
}
