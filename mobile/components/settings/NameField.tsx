import { nameField } from '@fitness/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { TextField } from '@/components/ui/text-field';
import type { Draft } from '@/lib/hooks/useDraft';

export const nameSchema = z.object({ displayName: nameField });

interface NameFieldProps {
  draft: Draft<z.infer<typeof nameSchema>>;
  onSubmit: () => void;
}

export function NameField({ draft, onSubmit }: NameFieldProps): ReactElement {
  return (
    <TextField
      label="Display name"
      hint="Other people see this name, never your e-mail address."
      value={draft.values.displayName}
      error={draft.errors.displayName}
      onChangeText={(displayName) => draft.change({ displayName })}
      onSubmitEditing={onSubmit}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus
    />
  );
}
