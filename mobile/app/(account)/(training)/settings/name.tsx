import type { ReactElement } from 'react';
import { NameField } from '@/components/account/NameField';
import { Editor } from '@/components/ui/editor';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { useMe } from '@/lib/hooks/account/useMe';
import { useNameDraft } from '@/lib/hooks/account/useNameDraft';
import { useSaveName } from '@/lib/hooks/account/writes';

function NameEditor({ displayName }: { displayName: string }): ReactElement {
  const draft = useNameDraft({ displayName });
  const saving = useSaveName();

  function save(): void {
    const body = draft.check();
    if (body) saving.mutate({ body });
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
