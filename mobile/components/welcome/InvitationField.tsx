import { appPaths, groupCodeField } from '@fitness/core';
import { type ReactElement, useState } from 'react';
import { TextField } from '@/components/ui/text-field';
import { linkedPathIn } from '@/lib/invites/pasted-links';
import { keepInvite } from '@/stores/pending-invite';
import { useSignInSteps } from '@/stores/sign-in-steps';

/** Shown once the server has asked for an invitation. What is entered is kept as if its link had been opened. */
export function InvitationField(): ReactElement | null {
  const isNeeded = useSignInSteps((steps) => steps.needsInvitation);
  const [text, setText] = useState('');

  function enter(typed: string): void {
    setText(typed);
    const code = groupCodeField.safeParse(typed).data;
    const path = code ? appPaths.join(code) : linkedPathIn(typed);
    if (path) keepInvite(path);
  }

  if (!isNeeded) return null;
  return (
    <TextField
      label="Invite link or group code"
      hint="Enter it here, then sign in again."
      value={text}
      onChangeText={enter}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
