import type { Me } from '@fitness/core';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Editor } from '@/components/ui/editor';
import { Text } from '@/components/ui/text';
import { shrinkPhoto } from '@/lib/check-ins/shrink-photo';
import { useSaveProfilePhoto } from '@/lib/hooks/account/writes';
import { goBack } from '@/lib/navigation/go-back';
import { pickFromLibrary } from '@/lib/profile/library';

export function ProfilePhotoEditor({ me }: { me: Me }): ReactElement {
  // Null is no photo, and undefined is no change.
  const [draft, setDraft] = useState<string | null>();
  const [problem, setProblem] = useState<string>();
  const [shrinking, setShrinking] = useState(false);
  const saving = useSaveProfilePhoto();
  // Saving before a choice is ready would send the one before it.
  const isPending = shrinking || saving.isPending;
  const shown = draft === undefined ? me.avatarUrl : draft;
  const changed = shown !== me.avatarUrl;

  function change(uri: string | null): void {
    setProblem(undefined);
    saving.reset();
    setDraft(uri);
  }

  async function choose(): Promise<void> {
    try {
      const picture = await pickFromLibrary();
      if (!picture) return;
      setShrinking(true);
      change(await shrinkPhoto(picture));
    } catch {
      setProblem('That file could not be opened as a photo. Choose a JPEG, PNG or WebP image.');
    }
    setShrinking(false);
  }

  function save(): void {
    setProblem(undefined);
    if (changed) saving.mutate(shown);
    else goBack();
  }

  return (
    <Editor
      title="Profile photo"
      changed={changed}
      saving={{ ...saving, isPending }}
      problem={problem}
      onSave={save}
    >
      <View className="items-center gap-4 py-4">
        <Avatar id={me.id} name={me.displayName} url={shown} size={160} />
        <Text variant="muted" className="text-center">
          Only your partners and your groups see it.
        </Text>
      </View>
      <View className="gap-2">
        <Button
          label="Choose a photo"
          icon={ImageIcon}
          variant="outline"
          disabled={isPending}
          onPress={() => void choose()}
        />
        {shown ? (
          <Button label="Remove photo" variant="ghost" disabled={isPending} onPress={() => change(null)} />
        ) : null}
      </View>
    </Editor>
  );
}
