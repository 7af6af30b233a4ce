import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { linkedPathIn } from '@/lib/invites/pasted-links';

export function PasteInviteRow(): ReactElement {
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const path = linkedPathIn(text);

  function openInvite(): void {
    setTried(!path);
    if (!path) return;
    setOpen(false);
    setText('');
    router.push(path);
  }

  return (
    <>
      <ListRow title="Paste an invite link" icon={Link} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Paste an invite link"
        footer={<Button label="Open invite" onPress={openInvite} />}
      >
        <TextField
          label="Invite or group link"
          value={text}
          onChangeText={setText}
          onSubmitEditing={openInvite}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          error={
            tried && !path ? 'That is not an invite link. Paste the whole link that you were sent.' : null
          }
        />
      </Sheet>
    </>
  );
}
